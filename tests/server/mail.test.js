import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enqueueJob } from '../../server/database/jobQueue.js';
import { startJobs } from '../../server/jobs.js';
import { enqueueEmails } from '../../server/modules/mail/service.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { waitUntil } from '../support/productionServer.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

function enqueueBacklog(kind, company) {
  const emails = Array.from({ length: 30 }, () => ({ to: 'backlog@example.com', subject: 'Backlog', text: '' }));
  return enqueueEmails(server, server.pool, { kind, companyId: company.id }, emails);
}

/** Sends the queued e-mails, and counts those of the backlog that go before the one that matches `subjectPattern`. */
async function countBacklogBefore(subjectPattern) {
  const previousCount = server.mailer.sentEmails.length;
  await server.runJobs();
  const subjects = server.mailer.sentEmails.slice(previousCount).map(({ subject }) => subject);
  return subjects
    .filter((subject) => subject === 'Backlog' || subjectPattern.test(subject))
    .findIndex((subject) => subject !== 'Backlog');
}

const raiseAlert = ({ staff, runId, buildFirstAnswer }) =>
  staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 9 })] });

test('a reset code is sent before a backlog of alerts', async () => {
  const { company, staff } = await createTeam(server);
  await enqueueBacklog('notice', company);

  await server.anonymous.post('/auth/password-reset', { email: staff.user.email });

  assert.equal(await countBacklogBefore(/senha/), 0);
});

test("an alert waits for one e-mail of another company's backlog", async () => {
  const checklist = await createScheduledChecklist(server);
  const otherTeam = await createTeam(server);
  await server.runJobs();
  await enqueueBacklog('notice', otherTeam.company);

  await raiseAlert(checklist);

  assert.equal(await countBacklogBefore(/Alerta/), 1);
});

test("an alert is sent before its own company's backlog of invites", async () => {
  const checklist = await createScheduledChecklist(server);
  await enqueueBacklog('invite', checklist.company);

  await raiseAlert(checklist);

  assert.equal(await countBacklogBefore(/Alerta/), 0);
});

test('runs are created while the SMTP server hangs with a backlog', async (context) => {
  const { company } = await createScheduledChecklist(server);
  await enqueueBacklog('notice', company);
  let resumeSmtp;
  const smtpResumed = new Promise((resolve) => (resumeSmtp = resolve));
  const sendEmail = context.mock.method(server.mailer, 'sendEmail', () => smtpResumed);
  const jobRunner = startJobs(server.dependencies);
  context.after(() => {
    resumeSmtp();
    return jobRunner.stop();
  });
  await waitUntil(() => sendEmail.mock.callCount() === 3);

  server.clock.setTime('2026-03-03T03:00:00Z');
  await enqueueJob(server.pool, 'create_scheduled_runs', {});

  const runsSql = "SELECT FROM runs WHERE company_id = $1 AND date = '2026-03-03'";
  assert.equal(await waitUntil(async () => (await server.pool.query(runsSql, [company.id])).rowCount), 1);
});
