// Records a server's data, and its response to a sample request of every route.
import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { deriveRunId } from '@prumo/domain/checklists';
import { createStore } from '../../../dev/demo/accounts.js';
import { buildAnswer, createSchedule, createTemplate, uploadPhoto } from '../../../dev/demo/checklists.js';
import { createEntry } from '../../../dev/demo/finance.js';
import { createProduct, submitCount } from '../../../dev/demo/inventory.js';
import { uploadInvoice } from '../../../dev/demo/invoices.js';
import { THREE_INSTALLMENTS } from '../../support/invoiceTeam.js';
import { JPEG } from '../../support/photos.js';
import { setUpRouteFixture } from '../../support/routes/fixture.js';
import { sendRequest } from '../../support/routes/requests.js';
import { createSnapshot } from '../../support/routes/snapshot.js';
import { dumpServer, writeFixture } from './writeFixture.js';

const RECORDED_AT = '2026-03-02T10:30:00.000Z';
const STAFF_ROUTES = ['GET /assignments', 'GET /runs (own)'];
const MANAGER_ROUTES = ['GET /notifications', 'POST /notifications/read'];

const { server, callers, samples, home } = await setUpRouteFixture();
const { owner, manager, staff } = callers;
const { company, store, ids } = home;

/** Adds a run that was finished late with a photo and a resolved alert, then a missed one. Returns the first one's id. */
async function createPastRuns() {
  server.clock.setTime('2026-02-28T09:00:00.000Z');
  const template = await createTemplate(manager, company.id, { name: 'Limpeza' });
  const schedule = await createSchedule(manager, template, store);
  const finishedAt = '2026-02-28T14:00:00.000Z';
  await server.runJobsAt(finishedAt);
  const runId = deriveRunId(schedule.id, '2026-02-28');
  const answers = [
    buildAnswer(template.tasks[0], finishedAt, { photoKey: await uploadPhoto(staff, store, JPEG) }),
    buildAnswer(template.tasks[1], finishedAt, { value: 7.5, note: 'Porta aberta', lat: -23.55, lng: -46.63 }),
  ];
  await staff.post(`/runs/${runId}/finish`, { finishId: randomUUID(), finishedAt, answers });
  await manager.post(`/alerts/${answers[1].id}/resolve`, { note: 'Porta fechada' });
  await server.runJobsAt(RECORDED_AT);
  return runId;
}

async function createInventoryHistory() {
  const storageShelfLives = { chilled: 4320, frozen: 43_200 };
  const product = await createProduct(owner, company, { name: 'Pão "francês"', unit: 'un', storageShelfLives });
  await manager.put(`/products/${product.id}/stores/${store.id}`, { minStock: 3.5, targetStock: 77 });
  const lines = [
    { productId: product.id, qty: 0.125 },
    { productId: ids.product, qty: 0 },
  ];
  await submitCount(staff, store, lines, { weekStart: '2026-02-09' });
  const { items: lists } = await manager.get(`/shopping-lists?store=${store.id}`);
  const list = lists.find(({ id }) => id !== ids.shoppingList);
  await manager.put(`/shopping-lists/${list.id}`, { status: 'ordered', lines: list.lines });
}

async function createFinanceHistory() {
  await createEntry(manager, store, { kind: 'receivable', category: 'Eventos', description: 'Casamento' });
  const invoice = await uploadInvoice(manager, store, { number: 5001, installments: THREE_INSTALLMENTS });
  await manager.post(`/invoices/${invoice.id}/payables`, { category: 'Alimentos' });
}

function getCallerName(route) {
  if (STAFF_ROUTES.includes(route)) return 'staff';
  return MANAGER_ROUTES.includes(route) ? 'manager' : 'owner';
}

test('record', async () => {
  samples['GET /runs/:id (finished)'] = { params: { id: await createPastRuns() } };
  samples['GET /runs (past)'] = {
    query: { store: store.id, from: '2026-02-28', to: '2026-03-01', include: 'answers' },
  };
  samples['GET /alerts (resolved)'] = { query: { store: store.id, status: 'resolved' } };
  samples['GET /finance/entries (all)'] = { query: { store: store.id } };
  await createInventoryHistory();
  await createFinanceHistory();
  await owner.delete(`/stores/${(await createStore(owner, company, { name: 'Moema' })).id}`);
  await server.runJobsAt(RECORDED_AT);

  const serverData = dumpServer(server);
  await server.pool.query('DROP SCHEMA snapshot CASCADE');
  const snapshot = await createSnapshot(server.pool);
  const calls = [];
  for (const [route, request] of Object.entries(samples)) {
    server.clock.setTime(RECORDED_AT);
    const caller = callers[getCallerName(route)];
    const { status, body } = await sendRequest(caller, route, request);
    assert.ok(status < 300, `${route} returned ${status}`);
    calls.push({
      route,
      token: caller.token,
      request: { ...request, file: request.file && Buffer.from(request.file).toString('base64') },
      response: { status, body: Buffer.isBuffer(body) ? hash('sha256', body) : body },
    });
    await snapshot.restoreRows();
  }
  writeFixture('api', { ...serverData, recordedAt: RECORDED_AT, calls });
});
