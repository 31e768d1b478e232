import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember } from '../../dev/demo/accounts.js';
import { CHECK_TASK, finishRun } from '../../dev/demo/checklists.js';
import { createDocument } from '../../dev/demo/documents.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { listEmailTexts, listNotificationData } from '../support/notices.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { TEST_START_TIME } from '../support/team.js';

const server = await setUpTestServer();

/** Creates a checklist in a store whose only manager has an unconfirmed address. */
async function setUpUnconfirmedManager({ isScored } = {}) {
  const checklist = await createScheduledChecklist(server, { tasks: [CHECK_TASK], isScored });
  await server.pool.query('UPDATE users SET unconfirmed_email = email, email = NULL WHERE id = $1', [
    checklist.manager.user.id,
  ]);
  return checklist;
}

async function finishWithAlert({ staff, runId, buildFirstAnswer }) {
  await finishRun(staff, runId, TEST_START_TIME, { answers: [buildFirstAnswer({ value: false })] });
  await server.runJobs();
}

async function notifyExpiringDocument({ owner, store }) {
  await createDocument(owner, store, { expiryDate: '2026-03-10' });
  await server.runJobs();
  await server.runJobs();
}

const NOTICES = [
  { name: 'an alert', type: 'out_of_range', subjectPattern: /Abertura/, sendNotice: finishWithAlert },
  {
    name: "a scored run's summary",
    type: 'out_of_range',
    subjectPattern: /Abertura/,
    sendNotice: finishWithAlert,
    isScored: true,
  },
  {
    name: 'a document expiry',
    type: 'document_expiry',
    subjectPattern: /^Document/,
    sendNotice: notifyExpiringDocument,
  },
];

for (const { name, type, subjectPattern, sendNotice, isScored } of NOTICES) {
  const countEmails = (person) => listEmailTexts(server, person, subjectPattern).length;
  const countNotifications = async (person) => (await listNotificationData(person, type)).length;

  test(`${name} is e-mailed to the owner when no manager has a confirmed address`, async () => {
    const checklist = await setUpUnconfirmedManager({ isScored });

    await sendNotice(checklist);

    assert.deepEqual([checklist.owner, checklist.manager].map(countEmails), [1, 0]);
  });

  test(`${name} is not e-mailed to the owner when one of two managers has a confirmed address`, async () => {
    const checklist = await setUpUnconfirmedManager({ isScored });
    const confirmedManager = await addMember(checklist.owner, 'manager', [checklist.store]);

    await sendNotice(checklist);

    assert.deepEqual([checklist.owner, confirmedManager].map(countEmails), [0, 1]);
  });

  test(`${name} creates a notification only for the manager whose address is unconfirmed`, async () => {
    const checklist = await setUpUnconfirmedManager({ isScored });

    await sendNotice(checklist);

    assert.deepEqual(await Promise.all([checklist.owner, checklist.manager].map(countNotifications)), [0, 1]);
  });
}
