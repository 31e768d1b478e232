import { randomUUID } from 'node:crypto';
import { enqueueJob } from '../../database/jobQueue.js';
import { findRow, insertRow } from '../../database/rows.js';

/** Queues an e-mail in the transaction of `client`. The send_email job delivers it, with retries. */
export async function enqueueEmail({ cipher }, client, { to, subject, text }) {
  const email = await insertRow(client, 'outgoing_emails', {
    id: randomUUID(),
    recipient: to,
    encryptedMessage: cipher.encrypt(JSON.stringify({ subject, text })),
  });
  // A larger priority runs later, so a mail backlog does not delay other jobs.
  await enqueueJob(client, 'send_email', { emailId: email.id }, { priority: 1 });
}

export async function sendQueuedEmail({ pool, cipher, mailer }, { emailId }) {
  const email = await findRow(pool, 'outgoing_emails', emailId);
  // Account deletion removes the recipient's queued e-mails.
  if (!email) return;

  try {
    await mailer.sendEmail({ to: email.recipient, ...JSON.parse(cipher.decrypt(email.encryptedMessage)) });
  } catch (error) {
    // The job queue stores and logs this message, and an SMTP reply can quote the recipient.
    throw new Error(`E-mail ${emailId} was not sent: ${error.message.replace(/\S+@\S+/g, '<address>')}`);
  }
  await pool.query('DELETE FROM outgoing_emails WHERE id = $1', [emailId]);
}
