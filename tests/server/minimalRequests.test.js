// Each request here has only its required fields, as a client other than the app would send it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ADMITTED_CALLERS } from '../support/routes/accessTable.js';
import { setUpRouteFixture } from '../support/routes/fixture.js';
import { sendRequest } from '../support/routes/requests.js';

const { callers, samples, home } = await setUpRouteFixture();

const INVOICE_FIELDS = 'id accessKey issuerTaxId issuerName issuedAt totalCents status reviewReasons installments';
const ENTRY_FIELDS = 'id storeId kind category description amountCents dueDate';
const LABEL_FIELDS = 'id storeId productName preparedAt expiresAt printed';

// Per route: the names of the request's required fields and of the response's fields, at any depth.
const CONTRACT = {
  'POST /auth/signup': ['name email password', 'token user'],
  'POST /auth/login': ['email password', 'token user'],
  'GET /me': ['', 'user memberships'],
  'POST /companies': ['id name taxId', 'id name taxId'],
  'DELETE /companies/:id': ['password', ''],
  'POST /stores': ['id companyId name timezone', 'id companyId name timezone taxId lat lng radiusM'],
  'GET /stores': ['', 'items nextCursor id name'],
  'POST /invites': ['companyId email role storeIds', 'id code'],
  'POST /invites/accept': ['code', 'id role storeIds'],
  'POST /members': ['id companyId name storeIds', 'id name role storeIds code'],
  'POST /members/:id/sign-in-code': ['', 'code'],
  'POST /auth/code': ['code', 'token user'],
  'GET /members': ['company', 'items nextCursor id role storeIds'],
  'PUT /members/:id': ['role storeIds', 'id role storeIds'],
  'DELETE /members/:id': ['', ''],
  'POST /templates': ['id companyId name tasks order title evidence requireLocation', 'id name tasks version'],
  'PUT /templates/:id': ['id name tasks order title evidence requireLocation', 'id name tasks version'],
  'POST /schedules': ['id templateId storeId assigneeId weekdays startTime dueTime active', 'id weekdays active'],
  'DELETE /schedules/:id': ['', ''],
  'GET /runs': ['store', 'items nextCursor scheduleId date status dueAt finishedAt finishedLate'],
  'POST /runs': ['id templateId templateVersion storeId date', 'id status'],
  'GET /runs/:id': ['', 'tasks answers outOfRange flags byUserName'],
  'POST /media': ['store id', 'photoKey'],
  'POST /runs/:id/answers': ['answers id taskDefId value answeredAt', 'id answers'],
  'POST /runs/:id/finish': ['finishId finishedAt', 'id status finishedAt'],
  'GET /dashboard': ['', 'stores storeId name date doneCount lateCount pendingCount completionPercent'],
  'GET /notifications': ['', 'items nextCursor type refId sendAt'],
  'POST /products': ['id companyId name shelfLifeMinutes unit minStock targetStock', 'id name'],
  'POST /labels': [LABEL_FIELDS, LABEL_FIELDS],
  'GET /labels': ['store', `items nextCursor productId ${LABEL_FIELDS}`],
  'POST /suppliers': ['id companyId name prices productId priceCents', 'id name storeIds prices priceCents'],
  'POST /inventory-counts': ['id storeId weekStart status lines productId qty', 'id status lines qty'],
  'GET /shopping-lists': ['store', 'items nextCursor lines productId qty supplierId unitPriceCents'],
  'POST /finance/entries': [ENTRY_FIELDS, `${ENTRY_FIELDS} status`],
  'GET /finance/entries': ['store', `items nextCursor ${ENTRY_FIELDS} paidAt status`],
  'GET /finance/income-statement': ['store month', 'revenueCents expenseCents netCents categoryTotals'],
  'GET /finance/cash-flow': ['store month', 'receivedCents paidCents netCents dailyTotals'],
  'POST /invoices': ['store', INVOICE_FIELDS],
  'GET /invoices': ['store', `items nextCursor ${INVOICE_FIELDS} dueDate amountCents`],
  'POST /invoices/:id/payables': ['category', `items ${ENTRY_FIELDS}`],
};

const splitNames = (text) => text.match(/\w+/g) ?? [];

/** Returns a copy of `value` with only the fields in `fieldNames`, at any depth. */
const pickFields = (value, fieldNames) => value && JSON.parse(JSON.stringify(value, fieldNames));

function sendMinimalRequest(route) {
  const fieldNames = splitNames(CONTRACT[route][0]);
  const { query, body, ...request } = samples[route];
  const caller = ADMITTED_CALLERS[route].includes('manager') ? callers.manager : callers.owner;
  return sendRequest(caller, route, {
    ...request,
    query: pickFields(query, fieldNames),
    body: pickFields(body, fieldNames),
  });
}

for (const [route, [, responseFields]] of Object.entries(CONTRACT)) {
  test(`${route} works with only its required fields`, async () => {
    const { status, body } = await sendMinimalRequest(route);

    const missingNames = splitNames(responseFields).filter((name) => !JSON.stringify(body).includes(`"${name}":`));
    assert.ok([200, 201, 204].includes(status), body.error?.message);
    assert.deepEqual(missingNames, []);
  });
}

test('a template with only its required fields can start an unscheduled run', async () => {
  const { body: template } = await sendMinimalRequest('POST /templates');
  const run = {
    id: randomUUID(),
    templateId: template.id,
    templateVersion: 1,
    storeId: home.store.id,
    date: '2026-03-02',
  };

  assert.equal((await callers.staff.send('POST', '/runs', run)).status, 201);
});

test('a template edit without allowUnscheduled keeps the stored value', async () => {
  const { name, tasks } = samples['PUT /templates/:id'].body;

  const template = await callers.owner.put(`/templates/${home.ids.template}`, { name, tasks });
  const pausedTemplate = await callers.owner.put(`/templates/${home.ids.pausedTemplate}`, { name, tasks });

  assert.deepEqual([template.allowUnscheduled, pausedTemplate.allowUnscheduled], [true, false]);
});
