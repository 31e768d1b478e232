import { screen, waitFor } from '@testing-library/react-native';
import { createCompany, createStore, signUpUser } from '../../dev/demo/accounts';
import { createInvite } from '../support/members';
import { createTeam } from '../support/team';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { fillField, launchApp, launchSignedInApp, pressControl } from './support/ui';

const server = setUpServer();

async function launchWithoutStore(person) {
  const device = await createDevice(server);
  await device.signIn(person);
  launchApp(device);
}

function expectActiveStore(name) {
  return waitFor(() => expect(screen.getByLabelText('Switch store')).toHaveAccessibilityValue({ text: name }));
}

test('a new user joins a store with an invite code', async () => {
  const { owner, otherStore } = await createTeam(server);
  const { code } = await createInvite(owner, [otherStore]);
  await launchWithoutStore(await signUpUser(server.apiUrl));

  await pressControl('Enter invite code');
  await fillField('Invite code', code.toLowerCase());
  await pressControl('Join team');

  await expectActiveStore('Manaus');
});

test('a wrong invite code shows its reason', async () => {
  await launchWithoutStore(await signUpUser(server.apiUrl));

  await pressControl('Enter invite code');
  await fillField('Invite code', 'AAAAA-BBBBB');
  await pressControl('Join team');

  expect(await screen.findByText(/This code is wrong/)).toBeOnTheScreen();
});

test('the empty state offers "Create store" to an owner', async () => {
  const owner = await signUpUser(server.apiUrl);
  await createCompany(owner);

  await launchWithoutStore(owner);

  expect(await screen.findByLabelText('Create store')).toBeOnTheScreen();
});

test('the empty state does not offer "Create store" to a manager', async () => {
  const { owner, manager, store } = await createTeam(server);
  await owner.delete(`/stores/${store.id}`);

  await launchWithoutStore(manager);

  await screen.findByText('No stores yet');
  expect(screen.queryByLabelText('Create store')).not.toBeOnTheScreen();
});

test('two taps switch the store while offline', async () => {
  const { owner, store } = await createTeam(server);
  const device = await launchSignedInApp(server, owner, store);
  device.adapters.connectivity.setOnline(false);

  await pressControl('Switch store');
  await screen.findByText('Current store');
  await pressControl('Manaus');

  await expectActiveStore('Manaus');
});

test('switching the store keeps the tab', async () => {
  const { owner, store } = await createTeam(server);
  await launchSignedInApp(server, owner, store);
  await pressControl('More');
  await screen.findByLabelText('Members');

  await pressControl('Switch store');
  await pressControl('Manaus');

  await expectActiveStore('Manaus');
  expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
});

test('an owner adds another store from the picker', async () => {
  const { owner } = await createTeam(server);
  await launchWithoutStore(owner);

  await pressControl('Create store');
  await fillField('Store name', 'Moema');
  await pressControl('Create store');

  expect(await screen.findByLabelText('Moema')).toBeOnTheScreen();
});

test('the search ignores case and accents', async () => {
  const { owner, company } = await createTeam(server);
  await createStore(owner, company, { name: 'São João' });
  await launchWithoutStore(owner);
  await screen.findByLabelText('Manaus');

  await fillField('Search stores', 'SAO joao');

  await waitFor(() => expect(screen.queryByLabelText('Manaus')).not.toBeOnTheScreen());
  expect(screen.getByLabelText('São João')).toBeOnTheScreen();
});

async function createOwnerWithSecondJob() {
  const { owner } = await createTeam(server);
  const employer = await signUpUser(server.apiUrl);
  const employerStore = await createStore(employer, await createCompany(employer, { name: 'Bar do Zé' }), {
    name: 'Lapa',
  });
  await owner.post('/invites/accept', await createInvite(employer, [employerStore]));
  return { owner, employerStore };
}

test('stores are grouped by company, with the role in each', async () => {
  const { owner } = await createOwnerWithSecondJob();

  await launchWithoutStore(owner);

  expect(await screen.findByText('Grupo Tempero · Owner')).toBeOnTheScreen();
  expect(await screen.findByText('Bar do Zé · Staff')).toBeOnTheScreen();
});

test('"All stores" opens Today in a managed store when the user is staff in the active one', async () => {
  const { owner, employerStore } = await createOwnerWithSecondJob();
  await launchSignedInApp(server, owner, employerStore);

  await pressControl('Switch store');
  await pressControl('All stores');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

test('a user without a store reaches "Sign out"', async () => {
  await launchWithoutStore(await signUpUser(server.apiUrl));

  await pressControl('Settings');

  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
});
