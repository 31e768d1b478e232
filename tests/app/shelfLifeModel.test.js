import { buildLabelLayout, createDraft, getLanguageDefaults, resolveDraft } from '@prumo/domain/labels';
import { createProductFormSchema, MINUTES_PER_UNIT, resolveStoreProduct } from '@prumo/domain/products';
import fc from 'fast-check';
import { addMember } from '../../dev/demo/accounts';
import { createProduct } from '../../dev/demo/inventory';
import { replaceDrafts } from '../../src/state/labels/draftThunks';
import { requirePrintableDrafts } from '../../src/state/labels/labelThunks';
import { selectProductRecords } from '../../src/state/products/selectors';
import { editProduct } from '../../src/state/products/thunks';
import { createTeam, TEST_START_TIME } from '../support/team';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';

const DAY = MINUTES_PER_UNIT.days;
const INITIAL_DAY_COUNTS = { chilled: 3, frozen: 5, thawing: 2 };
const METHODS = Object.keys(INITIAL_DAY_COUNTS);

const server = setUpServer();

/** The reference: day counts per method for the company, and for each store where it differs. */
function createModel(stores) {
  const company = { ...INITIAL_DAY_COUNTS };
  const ownByStoreId = Object.fromEntries(stores.map((store) => [store.id, {}]));
  const getDayCount = (store, method) => ownByStoreId[store.id][method] ?? company[method];

  function setCompanyValue(method, dayCount) {
    for (const own of Object.values(ownByStoreId)) {
      if (own[method] === dayCount || (dayCount < company[method] && own[method] > dayCount)) delete own[method];
    }
    company[method] = dayCount;
  }

  function applyEdit({ role, store, isCompanyWide, method, dayCount }) {
    const own = ownByStoreId[store.id];
    if (role === 'manager' && dayCount > Math.max(company[method], getDayCount(store, method))) return;
    if (isCompanyWide) {
      const changes = dayCount === getDayCount(store, method) ? { ...own } : { [method]: dayCount };
      Object.entries(changes).forEach((change) => setCompanyValue(...change));
    }
    if (dayCount === company[method]) delete own[method];
    else own[method] = dayCount;
  }
  const listExpiryDates = (store) => METHODS.map((method) => `2026-03-0${2 + getDayCount(store, method)}`);
  return { applyEdit, listExpiryDates };
}

/** Changes one field of the product form and saves it, unless the form shows an error. */
async function submitEdit({ reduxStore }, product, { role, store, isCompanyWide, method, dayCount }) {
  const subject = selectProductRecords(reduxStore.getState(), product.id, store.id);
  const shownProduct = resolveStoreProduct(subject.product, subject.override);
  const storageShelfLives = { ...shownProduct.storageShelfLives, [method]: dayCount * DAY };
  const formValues = { ...shownProduct, storageShelfLives, isCompanyWide, clearsUnitValues: null };
  const { data: values } = createProductFormSchema(subject, role).safeParse(formValues);
  if (values) await reduxStore.dispatch(editProduct(subject, values));
}

function listPrintedExpiryDates({ reduxStore }, product, store) {
  const drafts = METHODS.map((storageMethod) =>
    createDraft({ id: storageMethod, productId: product.id, storageMethod }),
  );
  reduxStore.dispatch(replaceDrafts(store.id, drafts));
  return reduxStore.dispatch(requirePrintableDrafts(store)).map((draft) => {
    const label = { ...resolveDraft(draft, TEST_START_TIME, store.timezone), id: product.id };
    const { elements } = buildLabelLayout(label, getLanguageDefaults('zpl'), {
      locale: 'en',
      timezone: store.timezone,
    });
    return elements.find(({ name }) => name === 'expiresAt').text.split(' ')[0];
  });
}

const editArbitrary = fc.record({
  storeIndex: fc.nat(1),
  isCompanyWide: fc.boolean(),
  method: fc.constantFrom(...METHODS),
  dayCount: fc.integer({ min: 1, max: 6 }),
});
const offlineSessionArbitrary = fc.record({
  userIndex: fc.nat(2),
  edits: fc.array(editArbitrary, { minLength: 1, maxLength: 5 }),
});

test('after random company and store edits from three devices, each store prints the dates of the model', async () => {
  const { owner, manager, company, store, otherStore } = await createTeam(server);
  const stores = [store, otherStore];
  const storageShelfLives = Object.fromEntries(METHODS.map((method) => [method, INITIAL_DAY_COUNTS[method] * DAY]));
  const product = await createProduct(owner, company, { storageShelfLives });
  const model = createModel(stores);
  const users = [
    { person: owner, role: 'owner', stores },
    { person: await addMember(owner, 'owner', stores), role: 'owner', stores },
    { person: manager, role: 'manager', stores: [store] },
  ];
  for (const user of users) {
    user.device = await createDevice(server);
    user.session = await user.device.signIn(user.person);
  }
  function expectModelDates(user) {
    const printedDates = user.stores.map((userStore) => listPrintedExpiryDates(user.session, product, userStore));
    expect(printedDates).toEqual(user.stores.map(model.listExpiryDates));
  }

  for (const { userIndex, edits } of fc.sample(offlineSessionArbitrary, { seed: 1, numRuns: 20 })) {
    const user = users[userIndex];
    user.device.adapters.connectivity.setOnline(false);
    for (const { storeIndex, isCompanyWide, ...fields } of edits) {
      const { role } = user;
      const edit = {
        ...fields,
        role,
        store: user.stores[storeIndex] ?? store,
        isCompanyWide: isCompanyWide && role === 'owner',
      };
      model.applyEdit(edit);
      await submitEdit(user.session, product, edit);
      expectModelDates(user);
    }
    user.device.adapters.connectivity.setOnline(true);
    await waitUntilSynced(user.session);
    await Promise.all(users.map(({ session }) => waitUntilSynced(session)));
    users.forEach(expectModelDates);
  }
});
