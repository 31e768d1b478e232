import assert from 'node:assert/strict';
import { getLocalDate } from '@prumo/domain/time';
import { buildAnswer, createTemplate, finishRun, PHOTO_TASK, uploadPhoto } from '../../dev/demo/checklists.js';
import { createApiClient } from '../../dev/server/apiClient.js';
import { listConfirmationCodes } from './emailedCodes.js';
import { JPEG } from './photos.js';
import { createDeployment, waitUntil } from './productionServer.js';
import { createTeam } from './team.js';
import { createMigratedDatabase } from './testDatabase.js';

const CLIENT_COUNT = 6;
const RUNS_PER_CLIENT = 10;

/** Starts the production entry point with a team, and a template that takes one photo. */
export async function startProduction(testContext) {
  const deployment = await createDeployment(testContext, createMigratedDatabase);
  const server = await deployment.startServer();
  const team = await createTeam(server);
  const { owner, staff, company, store } = team;
  await waitUntil(() => deployment.smtp.emails.length === 3);
  const sentEmails = deployment.smtp.emails.map((email) => ({ ...email, to: email.to.text }));
  await owner.post('/me/email/confirm', { code: listConfirmationCodes(sentEmails, owner.user.email)[0] });
  const template = await createTemplate(owner, company.id, { tasks: [PHOTO_TASK], allowUnscheduled: true });

  async function submitRun() {
    const now = new Date();
    const fields = {
      templateId: template.id,
      templateVersion: 1,
      storeId: store.id,
      date: getLocalDate(now, store.timezone),
    };
    const { id } = await staff.post('/runs', { id: crypto.randomUUID(), ...fields });
    const photoKey = await uploadPhoto(staff, store, JPEG);
    await finishRun(staff, id, now, { answers: [buildAnswer(template.tasks[0], now, { photoKey })] });
    return id;
  }

  /** Submits runs from concurrent clients, and calls `injectFault` once ten are acknowledged. */
  async function submitRunsWithFault(injectFault) {
    const runIds = [];
    const errors = [];
    async function runClient() {
      for (let index = 0; index < RUNS_PER_CLIENT; index += 1) {
        await submitRun().then(
          (runId) => runIds.push(runId) === 10 && injectFault(),
          (error) => errors.push(error),
        );
      }
    }
    await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
    return { runIds, errors };
  }

  async function assertRunsAreStored({ apiUrl }, runIds) {
    const reader = createApiClient(apiUrl, owner.token);
    assert.notEqual(runIds.length, 0);
    for (const runId of runIds) {
      const { status, answers } = await reader.get(`/runs/${runId}`);
      assert.equal(status, 'done');
      assert.deepEqual(await reader.get(`/media/${answers[0].photoKey}`), JPEG);
    }
  }

  const sendInvite = () =>
    owner.post('/invites', { companyId: company.id, email: 'nova@example.com', role: 'staff', storeIds: [store.id] });
  return { ...deployment, ...team, server, template, submitRun, submitRunsWithFault, assertRunsAreStored, sendInvite };
}
