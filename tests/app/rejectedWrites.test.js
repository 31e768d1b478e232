import { waitFor } from '@testing-library/react-native';
import { createSchedule, createTemplate } from '../../dev/demo/checklists';
import { deleteTemplate, saveTemplate } from '../../src/state/checklists/planningThunks';
import { selectFailedOperations } from '../../src/state/queue/selectors';
import { discardOperations } from '../../src/state/queue/thunks';
import { selectRecord } from '../../src/state/records/selectors';
import { syncRecords } from '../../src/state/sync/thunks';
import { createTeam } from '../support/team';
import { failRequestsTo } from './support/network';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitForRejections, waitUntilSynced } from './support/sync';

const INVALID_FIELDS = { name: '' };

const server = setUpServer();

async function setUpTemplate() {
  const { owner, manager, company, store } = await createTeam(server);
  const template = await createTemplate(manager, company.id);
  const device = await createDevice(server);
  const session = await device.signIn(owner);
  const { dispatch, getState } = session.reduxStore;
  const getShownTemplate = (id) => selectRecord(getState(), 'template', id);
  const validFields = { companyId: company.id, name: template.name, tasks: template.tasks };
  return {
    ...device.adapters,
    manager,
    store,
    template,
    session,
    dispatch,
    getShownTemplate,
    /** Saves the form of `previousTemplate`, and returns the template that the screen then shows. */
    saveForm: async (previousTemplate, fields) =>
      getShownTemplate(await dispatch(saveTemplate(previousTemplate, { ...validFields, ...fields }))),
    renameAsColleague: (name) => manager.put(`/templates/${template.id}`, { ...template, name }),
    listStoredNames: async () =>
      (await owner.get(`/templates?company=${company.id}`)).items.map(({ name }) => name).sort(),
  };
}

test('the correction of a rejected creation is stored', async () => {
  const { session, saveForm, listStoredNames } = await setUpTemplate();
  const rejectedTemplate = await saveForm(null, INVALID_FIELDS);
  await waitForRejections(session, ['invalid_input']);

  await saveForm(rejectedTemplate, { name: 'Fechamento' });

  await waitUntilSynced(session);
  expect(await listStoredNames()).toEqual(['Abertura', 'Fechamento']);
});

test('a correction saved offline after two writes that the server will reject is stored', async () => {
  const { connectivity, session, saveForm, listStoredNames } = await setUpTemplate();
  connectivity.setOnline(false);
  await saveForm(await saveForm(await saveForm(null, INVALID_FIELDS), INVALID_FIELDS), { name: 'Fechamento' });

  connectivity.setOnline(true);

  await waitUntilSynced(session);
  expect(await listStoredNames()).toEqual(['Abertura', 'Fechamento']);
});

test('after a rejected edit the screen shows the stored values', async () => {
  const { session, template, saveForm, getShownTemplate } = await setUpTemplate();

  await saveForm(template, INVALID_FIELDS);

  await waitForRejections(session, ['invalid_input']);
  expect(getShownTemplate(template.id).name).toBe('Abertura');
});

test('a new edit of the same field replaces a rejected edit', async () => {
  const { session, template, saveForm, listStoredNames } = await setUpTemplate();
  await saveForm(template, INVALID_FIELDS);
  await waitForRejections(session, ['invalid_input']);

  await saveForm(template, { name: 'Fechamento' });

  await waitUntilSynced(session);
  expect(await listStoredNames()).toEqual(['Fechamento']);
});

test('a rejected edit stays listed after an edit of another field', async () => {
  const { session, dispatch, template, saveForm } = await setUpTemplate();
  await saveForm(template, INVALID_FIELDS);
  await waitForRejections(session, ['invalid_input']);

  await saveForm(template, { allowUnscheduled: true });
  await dispatch(syncRecords());

  await waitForRejections(session, ['invalid_input']);
});

test('deleting a record whose creation was rejected leaves nothing unsent', async () => {
  const { session, dispatch, saveForm, listStoredNames } = await setUpTemplate();
  const rejectedTemplate = await saveForm(null, INVALID_FIELDS);
  await waitForRejections(session, ['invalid_input']);

  await dispatch(deleteTemplate(rejectedTemplate));

  await waitUntilSynced(session);
  expect(await listStoredNames()).toEqual(['Abertura']);
});

test('a record whose deletion was rejected is shown again', async () => {
  const { manager, store, session, dispatch, template, getShownTemplate } = await setUpTemplate();
  await createSchedule(manager, template, store);

  await dispatch(deleteTemplate(template));

  await waitForRejections(session, ['template_in_use']);
  expect(getShownTemplate(template.id).name).toBe('Abertura');
});

test("a form that was opened while the user's own edit was unsent saves after that edit has synced", async () => {
  const { session, template, saveForm, listStoredNames } = await setUpTemplate();
  const openedTemplate = await saveForm(template, { name: 'Primeira' });
  await waitUntilSynced(session);

  await saveForm(openedTemplate, { name: 'Segunda' });

  await waitUntilSynced(session);
  expect(await listStoredNames()).toEqual(['Segunda']);
});

test("an edit on top of a discarded stale edit does not overwrite a colleague's", async () => {
  const { http, session, dispatch, template, saveForm, renameAsColleague, listStoredNames } = await setUpTemplate();
  http.setInterceptor(failRequestsTo(/\/sync/));
  await renameAsColleague('Do gerente');
  const openedTemplate = await saveForm(template, { name: 'Primeira' });
  await dispatch(discardOperations(await waitForRejections(session, ['stale_edit'])));

  await saveForm(openedTemplate, { name: 'Segunda' });

  await waitForRejections(session, ['stale_edit']);
  expect(await listStoredNames()).toEqual(['Do gerente']);
});

test("an edit on top of an unsent edit that hides a colleague's synced change does not overwrite it", async () => {
  const {
    http,
    connectivity,
    session,
    dispatch,
    template,
    saveForm,
    getShownTemplate,
    renameAsColleague,
    listStoredNames,
  } = await setUpTemplate();
  http.setInterceptor(failRequestsTo(/\/templates/));
  await saveForm(template, { name: 'Primeira' });
  await renameAsColleague('Do gerente');
  await dispatch(syncRecords());
  await saveForm(getShownTemplate(template.id), { name: 'Segunda' });

  http.setInterceptor(null);
  connectivity.setOnline(true);

  await waitFor(() =>
    expect(selectFailedOperations(session.reduxStore.getState())).toMatchObject([{ payload: { name: 'Segunda' } }]),
  );
  expect(await listStoredNames()).toEqual(['Do gerente']);
});
