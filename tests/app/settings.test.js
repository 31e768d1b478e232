import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD, signUpUnconfirmedUser } from '../../dev/demo/accounts';
import { listConfirmationCodes } from '../support/emailedCodes';
import { createTeam } from '../support/team';
import { openSetting, signInWithPin, typePin } from './support/accounts';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { fillField, launchApp, launchSignedInApp, pressControl, pressControls } from './support/ui';

const CURRENT_PIN = '2580';

const server = setUpServer();

async function launchSetting(label) {
  const { staff } = await createTeam(server);
  const device = await createDevice(server);
  await signInWithPin(device, staff, CURRENT_PIN);
  launchApp(device);
  await openSetting(label);
  return { staff, device };
}

async function submitPasswordForm(currentPassword) {
  await fillField('Current password', currentPassword);
  await fillField('New password', 'new-password');
  await pressControl('Save');
}

test('a language chosen offline applies at once and reaches the server on reconnect', async () => {
  const { staff, device } = await launchSetting('Language');
  await staff.put('/me', { locale: 'en' });
  device.adapters.connectivity.setOnline(false);

  await pressControl('Português (Brasil)');
  expect(await screen.findByText('Prumo, versão 1.0.0')).toBeOnTheScreen();

  device.adapters.connectivity.setOnline(true);
  await waitFor(async () => expect((await staff.get('/me')).user.locale).toBe('pt-BR'));
});

test('the dark theme stays after a restart', async () => {
  const { device } = await launchSetting('Theme');
  await pressControl('Dark');

  await device.kill();
  launchApp(device);

  expect(await screen.findByText('Ana Souza')).toHaveStyle({ color: '#e6eef2' });
});

test('the password form changes the password', async () => {
  const { staff } = await launchSetting('Change password');

  await submitPasswordForm(DEMO_PASSWORD);
  await screen.findByText('Password changed.');

  const credentials = { email: staff.user.email, password: 'new-password' };
  expect((await server.anonymous.send('POST', '/auth/login', credentials)).status).toBe(200);
});

test('a wrong current password shows beside its field and keeps the user signed in', async () => {
  await launchSetting('Change password');

  await submitPasswordForm('wrong-password');

  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('new-password');
});

test('a changed PIN opens the account', async () => {
  const { device } = await launchSetting('Change PIN');
  for (const pin of [CURRENT_PIN, '1379', '1379']) await typePin(pin);
  await screen.findByText('PIN saved.');

  await device.kill();
  launchApp(device);
  await pressControl('Ana Souza');
  await typePin('1379');

  expect(await screen.findByText('Centro')).toBeOnTheScreen();
});

test('a wrong current PIN does not lead to a new one', async () => {
  await launchSetting('Change PIN');

  await typePin('0000');

  expect(await screen.findByText('Wrong PIN. Attempts left: 4.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your current PIN')).toBeOnTheScreen();
});

test('two different entries of a new PIN start the entry again', async () => {
  await launchSetting('Change PIN');

  for (const pin of [CURRENT_PIN, '1379', '1378']) await typePin(pin);

  expect(await screen.findByText('The two PINs were different. Start again.')).toBeOnTheScreen();
});

test("the device's only account can remove its PIN", async () => {
  const { device } = await launchSetting('Change PIN');
  await typePin(CURRENT_PIN);
  await pressControl('Remove PIN');
  await screen.findByText('PIN removed.');

  await device.kill();
  launchApp(device);

  expect(await screen.findByText('Centro')).toBeOnTheScreen();
});

test('the password form warns that it needs a connection while offline', async () => {
  const { device } = await launchSetting('Change password');

  device.adapters.connectivity.setOnline(false);

  expect(await screen.findByText('You are offline. This step needs a connection.')).toBeOnTheScreen();
});

test('the e-mailed code confirms a corrected address and removes the request for it', async () => {
  const device = await createDevice(server);
  await device.signIn(await signUpUnconfirmedUser(server.apiUrl));
  launchApp(device);
  await pressControls('Confirm your e-mail', 'Correct the address');
  await fillField('E-mail', 'corrected@example.com');
  await fillField('Password', DEMO_PASSWORD);
  await pressControl('Save');
  await screen.findByText(/^Enter the code sent to corrected@example.com/);
  await server.runJobs();

  await fillField('Code', listConfirmationCodes(await server.listSentEmails(), 'corrected@example.com')[0]);
  await pressControl('Confirm');

  await screen.findByText('E-mail confirmed.');
  expect(screen.queryByText('Confirm your e-mail', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test("a changed name reaches the device's list of accounts", async () => {
  const { staff, store } = await createTeam(server);
  await launchSignedInApp(server, staff, store);
  await openSetting('Change name');

  await fillField('Name', 'Ana Souza Reis');
  await pressControl('Save');

  expect(await screen.findByText('Ana Souza Reis')).toBeOnTheScreen();
});

test('an owner restores a deleted company from the store picker', async () => {
  const { owner, company } = await createTeam(server);
  await owner.delete(`/companies/${company.id}`, { password: DEMO_PASSWORD });
  const device = await createDevice(server);
  await device.signIn(owner);
  launchApp(device);

  await pressControls('Restore company', 'Restore');

  expect(await screen.findByText('Manaus')).toBeOnTheScreen();
});
