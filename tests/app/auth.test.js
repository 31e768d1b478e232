import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD, signUpUser } from '../../dev/demo/accounts';
import { listResetCodes } from '../support/emailedCodes';
import { createTeam } from '../support/team';
import { submitSignInForm } from './support/accounts';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { fillField, launchApp, pressControl } from './support/ui';

const server = setUpServer();

async function submitSignUpForm(email) {
  await pressControl('Create account');
  await fillField('Name', 'Rui Costa');
  await fillField('E-mail', email);
  await fillField('Password', DEMO_PASSWORD);
  await pressControl('Create account');
}

test("signing up sends the device's language", async () => {
  launchApp(await createDevice(server));

  await submitSignUpForm('rui@example.com');
  await screen.findByLabelText('Settings');

  const { user } = await server.anonymous.post('/auth/login', { email: 'rui@example.com', password: DEMO_PASSWORD });
  expect(user).toMatchObject({ name: 'Rui Costa', locale: 'en' });
});

test('signing up with a registered e-mail address says so beside the field', async () => {
  const { user } = await signUpUser(server.apiUrl);
  launchApp(await createDevice(server));

  await submitSignUpForm(user.email);

  expect(await screen.findByText(/^This e-mail already has an account/)).toBeOnTheScreen();
});

test('a wrong password shows a message and keeps the e-mail address', async () => {
  const person = await signUpUser(server.apiUrl);
  launchApp(await createDevice(server));

  await submitSignInForm(person, 'wrong-password');

  expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(person.user.email);
});

test('a sign-in with no response for 10 s shows a retry message, and the retry works', async () => {
  const { staff } = await createTeam(server);
  const device = await createDevice(server);
  const holdRequest = jest.fn(
    (url, { signal }) =>
      new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted')))),
  );
  device.adapters.http.setInterceptor(holdRequest);
  launchApp(device);
  await submitSignInForm(staff);
  await waitFor(() => expect(holdRequest).toHaveBeenCalled());

  device.adapters.clock.advanceTime(10_000);
  expect(await screen.findByText('The server took too long to answer. Try again.')).toBeOnTheScreen();

  device.adapters.http.setInterceptor(null);
  await pressControl('Sign in');
  expect(await screen.findByText('Centro')).toBeOnTheScreen();
});

test('the e-mailed code resets the password and signs in', async () => {
  const { staff } = await createTeam(server);
  launchApp(await createDevice(server));
  await fillField('E-mail', staff.user.email);
  await pressControl('I forgot my password');
  await pressControl('Send code');
  await screen.findByLabelText('Code');
  await server.runJobs();

  await fillField('Code', listResetCodes(await server.listSentEmails(), staff.user.email)[0]);
  await fillField('New password', 'new-password');
  await pressControl('Save and sign in');

  expect(await screen.findByText('Centro')).toBeOnTheScreen();
});

test('a sixth reset request says that no code was sent', async () => {
  const email = 'forgetful@example.com';
  for (let index = 0; index < 5; index += 1) await server.anonymous.post('/auth/password-reset', { email });
  launchApp(await createDevice(server));
  await fillField('E-mail', email);

  await pressControl('I forgot my password');
  await pressControl('Send code');

  expect(await screen.findByText(/^No new code was sent/)).toBeOnTheScreen();
});
