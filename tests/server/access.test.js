import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ADMITTED_CALLERS } from '../support/routes/accessTable.js';
import { setUpRouteFixture } from '../support/routes/fixture.js';
import { isSuccess, listFields, replaceField, sendRequest } from '../support/routes/requests.js';
import { listRoutes } from '../support/routes/routeTable.js';

const { snapshot, callers, samples, newIds, home, sibling, foreign } = await setUpRouteFixture();

const COMPANY_WIDE_ID_NAMES = [
  'company',
  'certificate',
  'template',
  'pausedTemplate',
  'task',
  'referencePhoto',
  'product',
];
const CALLER_NAMES_WITHOUT_PRICES = ['staff', 'unassignedStaff', 'siblingStaff', 'staffAndForeignOwner', 'auditor'];
// The stores in which a caller can read more than their own work.
const MONITORED_STORES = {
  owner: [home, sibling],
  manager: [home],
  auditor: [home],
  accountant: [home],
  siblingManager: [sibling],
  foreignOwner: [foreign],
  staffAndForeignOwner: [foreign],
};
const STORES_IN_SCOPE = {
  ...MONITORED_STORES,
  staff: [home],
  unassignedStaff: [home],
  siblingStaff: [sibling],
  staffAndForeignOwner: [home, foreign],
};

/** An out-of-scope id gets `forbidden`, except where `route field` matches one of these patterns. */
const OTHER_OUTCOMES = [
  [/^GET .* query\.(assigneeId|userId|template|task|equipment)$/, ['success']],
  [/^POST \/notifications\/read/, ['success']],
  [/^DELETE \/devices\/:id params/, ['forbidden', 'success']],
  [/created yet\) (params\.id|body\.scheduleId)$/, ['not_found']],
  // A stored run names its own schedule, so the request's is not read.
  [/ body\.scheduleId$/, ['success']],
  [/ body\.assigneeId$/, ['assignee_not_in_store']],
  [/ body\.reassignToUserId$/, ['invalid_replacement']],
  [/ body\.answers\.0\.id$/, ['answer_conflict']],
  [/ body\.answers\.0\.taskDefId$/, ['invalid_answer']],
  [/ body\.answers\.0\.photoKey$/, ['photo_missing']],
  [/\.referencePhotoKey$/, ['photo_missing']],
  [/^POST \/(labels|waste).*\.productId$/, ['label_product_unknown']],
  [/outcomes body\.(outcomes\.0\.)?id$/, ['forbidden', 'duplicate']],
];

const getOutcome = (response) => (isSuccess(response) ? 'success' : response.body.error.code);

/** Lists the ids and names that a caller whose scope is `visibleStores` must never receive. */
function listHiddenValues(visibleStores = []) {
  return [home, sibling, foreign]
    .filter((records) => !visibleStores.includes(records))
    .flatMap(({ company, store, ids }) => {
      const isCompanyVisible = visibleStores.some((records) => records.company === company);
      if (!isCompanyVisible) return [company.name, store.name, ...Object.values(ids)];
      const storeIdNames = Object.keys(ids).filter((name) => !COMPANY_WIDE_ID_NAMES.includes(name));
      return [store.name, ...storeIdNames.map((name) => ids[name])];
    });
}

/** Sends `request` from the initial rows. Asserts that the response leaks nothing and that a rejection changes no row. */
async function sendCheckedRequest(callerName, route, request, visibleStores = STORES_IN_SCOPE[callerName]) {
  const response = await sendRequest(callers[callerName], route, request);
  const responseText = JSON.stringify(response.body);
  // An error message can quote the caller's own input.
  const quotableValues = isSuccess(response) ? [] : listFields(request).map((field) => field.value);
  const leakedValues = listHiddenValues(visibleStores).filter(
    (value) => responseText.includes(value) && !quotableValues.includes(value),
  );
  assert.deepEqual(leakedValues, [], `${callerName} received ${leakedValues} in ${responseText}`);

  if (route.startsWith('GET')) return response;
  if (isSuccess(response)) await snapshot.restoreRows();
  else assert.deepEqual({ [callerName]: await snapshot.readChecksums() }, { [callerName]: snapshot.checksums });
  return response;
}

/** Lists the copies of `sample` in which one id is replaced with its counterpart in `otherIds`. */
function listIdSubstitutions(sample, otherIds) {
  return listFields(sample).flatMap(({ path, value }) => {
    const idName = Object.keys(otherIds).find((name) => value === home.ids[name] || value === newIds[name]);
    return idName ? { path, idName, request: replaceField(sample, path, otherIds[idName]) } : [];
  });
}

async function assertSubstitutionsRejected(route, callerNames, substitutions) {
  for (const { path, request } of substitutions) {
    const [, expectedOutcomes = ['forbidden']] =
      OTHER_OUTCOMES.find(([pattern]) => pattern.test(`${route} ${path}`)) ?? [];
    for (const callerName of callerNames.filter((name) => ADMITTED_CALLERS[route].includes(name))) {
      const outcome = getOutcome(await sendCheckedRequest(callerName, route, request));
      assert.ok(expectedOutcomes.includes(outcome), `${path} from ${callerName}: ${outcome}, not ${expectedOutcomes}`);
    }
  }
}

test('every route has a sample request', () => {
  const sampledRoutes = Object.keys(samples).filter((route) => !route.endsWith(')'));

  assert.deepEqual(sampledRoutes.sort(), listRoutes().sort());
});

test('every sample request has an entry in the access table', () => {
  assert.deepEqual(Object.keys(ADMITTED_CALLERS).sort(), Object.keys(samples).sort());
});

for (const [route, sample] of Object.entries(samples)) {
  const admittedNames = ADMITTED_CALLERS[route] ?? [];
  // GET /sync covers all of the caller's companies, so it has the amounts of one that they own.
  const admittedNamesWithoutPrices = CALLER_NAMES_WITHOUT_PRICES.filter(
    (name) => admittedNames.includes(name) && !(route === 'GET /sync' && name === 'staffAndForeignOwner'),
  );
  const foreignSubstitutions = listIdSubstitutions(sample, foreign.ids);
  const siblingSubstitutions = listIdSubstitutions(sample, sibling.ids).filter(
    ({ idName }) => !COMPANY_WIDE_ID_NAMES.includes(idName),
  );

  test(`${route} admits only the callers in the access table`, async () => {
    for (const callerName of Object.keys(callers)) {
      const response = await sendCheckedRequest(callerName, route, sample);

      const message = `${callerName} received ${response.status} ${response.body.error?.message}`;
      if (admittedNames.includes(callerName)) assert.ok(isSuccess(response), message);
      else assert.equal(response.status, callerName === 'anonymous' ? 401 : 403, message);
    }
  });

  if (admittedNamesWithoutPrices.length > 0) {
    test(`${route} returns no price or amount to staff or auditors`, async () => {
      for (const callerName of admittedNamesWithoutPrices) {
        const response = await sendCheckedRequest(callerName, route, sample);

        // One of these callers owns the foreign company, and syncs its prices.
        const omitForeignRecord = (key, value) => (value?.companyId === foreign.ids.company ? undefined : value);
        assert.doesNotMatch(JSON.stringify(response.body, omitForeignRecord), /(Cents|prices)":/);
      }
    });
  }

  if (foreignSubstitutions.length > 0) {
    test(`${route} rejects each id of another company`, () =>
      assertSubstitutionsRejected(route, ['owner', 'manager', 'staff'], foreignSubstitutions));
  }

  if (siblingSubstitutions.length > 0 && admittedNames.includes('manager')) {
    test(`${route} rejects each id of another store`, () =>
      assertSubstitutionsRejected(route, ['manager', 'staff'], siblingSubstitutions));
  }

  if (route.startsWith('GET') && sample.query?.store) {
    test(`${route} without a store returns only stores that the caller monitors`, async () => {
      for (const company of [undefined, home.ids.company]) {
        for (const callerName of Object.keys(callers)) {
          const request = { query: { ...sample.query, store: undefined, company } };
          const response = await sendCheckedRequest(callerName, route, request, MONITORED_STORES[callerName] ?? []);

          const isRoleAdmitted = !['auditor', 'accountant'].includes(callerName) || admittedNames.includes(callerName);
          const hasStores = MONITORED_STORES[callerName]?.some(({ ids }) => !company || ids.company === company);
          const expectedStatuses = isRoleAdmitted && hasStores ? [200, 400] : [400, 401, 403];
          assert.ok(expectedStatuses.includes(response.status), `${callerName} received ${response.status}`);
        }
      }
    });
  }
}

test('a total without a store leaves out the company in which an owner is staff', async () => {
  const cashFlow = await callers.staffAndForeignOwner.get('/finance/cash-flow?month=2026-03');

  assert.equal(cashFlow.paidCents, 50_000);
});

for (const route of ['GET /runs', 'GET /assignments']) {
  test(`${route} shows staff their own checklist and not a colleague's`, async () => {
    const ownResponse = await sendRequest(callers.staff, route, samples[route]);
    const colleagueResponse = await sendRequest(callers.unassignedStaff, route, samples[route]);

    assert.ok(JSON.stringify(ownResponse.body).includes(home.ids.schedule));
    assert.ok(!JSON.stringify(colleagueResponse.body).includes(home.ids.schedule));
  });
}

test("POST /notifications/read leaves someone else's notification unread", async () => {
  await callers.owner.post('/notifications/read', { ids: [home.ids.notification] });

  assert.deepEqual(await snapshot.readChecksums(), snapshot.checksums);
});
