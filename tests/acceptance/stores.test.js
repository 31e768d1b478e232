import { screen } from '@testing-library/react-native';
import { createSchedule, createTemplate } from '../../dev/demo/checklists';
import { createDevice } from '../app/support/device';
import { setUpServer } from '../app/support/server';
import { fillField, launchApp, launchSignedInApp, pressControl } from '../app/support/ui';
import { createTeam } from '../support/team';

const server = setUpServer();

test('acceptance 1: a new user creates a company and "Centro", and the dashboard shows it with 0 runs', async () => {
  launchApp(await createDevice(server));
  await pressControl('Create account');
  await fillField('Name', 'Olívia Prado');
  await fillField('E-mail', 'olivia@example.com');
  await fillField('Password', 'feijoada-2026');
  await pressControl('Create account');

  await pressControl('Create company');
  await fillField('Company name', 'Grupo Tempero');
  await fillField('CNPJ', '11.222.333/0001-81');
  await pressControl('Create company');
  await fillField('Store name', 'Centro');
  await pressControl('Create store');

  expect(await screen.findByText('0 runs')).toBeOnTheScreen();
  expect(screen.getByText('Centro')).toBeOnTheScreen();
});

test('acceptance 11: the store picker of staff does not list another store', async () => {
  const { staff, store } = await createTeam(server);
  await launchSignedInApp(server, staff, store);

  await pressControl('Switch store');

  expect(await screen.findByLabelText('Centro')).toBeOnTheScreen();
  expect(screen.queryByText('Manaus')).toBeNull();
});

test("acceptance 11: the device of staff cannot open another store's data", async () => {
  const { owner, staff, company, store, otherStore } = await createTeam(server);
  await createSchedule(owner, await createTemplate(owner, company.id), otherStore);
  const [run] = (await owner.get(`/runs?store=${otherStore.id}`)).items;
  const { api } = (await launchSignedInApp(server, staff, store)).session.services;
  const collectionNames = ['runs', 'assignments', 'labels', 'printers', 'products', 'inventory-counts'];

  for (const path of [`/runs/${run.id}`, ...collectionNames.map((name) => `/${name}?store=${otherStore.id}`)]) {
    await expect(api.get(path)).rejects.toMatchObject({ status: 403, code: 'forbidden' });
  }
});
