import { randomUUID } from 'node:crypto';
import { enqueueJobs } from '../../database/jobQueue.js';
import { countCompanyEmails, deleteEmail, findEmail, insertEmails } from './queries.js';

// A larger priority runs later. Within a kind, an e-mail's priority grows with its company's backlog, so one
// company's first e-mail does not wait for another's six hundredth.
const MAX_COUNTED_BACKLOG = 100;
const BASE_PRIORITIES = { code: 0, notice: 1, invite: 2 + MAX_COUNTED_BACKLOG };

/**
 * Queues `emails`, each `{to, userId?, subject, text}`, in the transaction of `client`. The send_email job delivers
 * them, with retries. `kind` is a key of BASE_PRIORITIES, and `companyId` the company that causes them.
 */
export async function enqueueEmails({ cipher }, client, { kind, companyId = null }, emails) {
  if (emails.length === 0) return;

  const backlogCount = await countCompanyEmails(client, companyId, MAX_COUNTED_BACKLOG);
  const rows = emails.map(({ to, userId = null, subject, text }) => ({
    id: randomUUID(),
    userId,
    recipient: to,
    encryptedMessage: cipher.encrypt(JSON.stringify({ subject, text })),
  }));
  await insertEmails(client, companyId, rows);
  const jobs = rows.map((row, index) => ({
    payload: { emailId: row.id },
    priority: BASE_PRIORITIES[kind] + Math.min(backlogCount + index, MAX_COUNTED_BACKLOG),
  }));
  await enqueueJobs(client, 'send_email', jobs);
}

/** Queues `buildMessage(locale)`, which returns `{subject, text}`, for each of `users` who has a confirmed address. */
export function enqueueNotices(dependencies, client, { companyId, users }, buildMessage) {
  const emails = users
    .filter((user) => user.email)
    .map((user) => ({ to: user.email, userId: user.id, ...buildMessage(user.locale) }));
  return enqueueEmails(dependencies, client, { kind: 'notice', companyId }, emails);
}

export async function sendQueuedEmail({ pool, cipher, mailer }, { emailId }) {
  const email = await findEmail(pool, emailId);
  // Account deletion removes the recipient's queued e-mails.
  if (!email) return;
  if (email.isCompanyDeleted) return deleteEmail(pool, emailId);

  try {
    await mailer.sendEmail({ to: email.recipient, ...JSON.parse(cipher.decrypt(email.encryptedMessage)) });
  } catch (error) {
    // The job queue stores and logs this message, and an SMTP reply can quote the recipient.
    throw new Error(`E-mail ${emailId} was not sent: ${error.message.replace(/\S+@\S+/g, '<address>')}`);
  }
  await deleteEmail(pool, emailId);
}
