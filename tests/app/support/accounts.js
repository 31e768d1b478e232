import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../../../dev/demo/accounts';
import { savePin } from '../../../src/state/device/pinThunks';
import { fillField, pressControl } from './ui';

/** Signs in `person` and gives them `pin`, without the screens. Returns their session. */
export async function signInWithPin(device, person, pin) {
  const session = await device.signIn(person);
  const { deviceStore } = await device.startRuntime();
  await deviceStore.dispatch(savePin(person.user.id, pin));
  return session;
}

export async function submitSignInForm(person, password = DEMO_PASSWORD) {
  await fillField('E-mail', person.user.email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

/** Types `pin` on the PIN pad and waits until it has been processed. */
export async function typePin(pin) {
  for (const [index, digit] of [...pin].entries()) {
    await screen.findByLabelText(`${index} of 4 digits entered`);
    await pressControl(digit);
  }
  await waitFor(() => expect(screen.queryByLabelText(/^[34] of 4 digits entered$/)).not.toBeOnTheScreen());
}

export async function openSetting(label) {
  await pressControl('More');
  await pressControl('Settings');
  await screen.findByText('Security and privacy');
  await pressControl(label);
}

/** Fills and confirms the open deletion form, whose main action is `submitLabel`. */
export async function submitDeletionForm(submitLabel, password = DEMO_PASSWORD) {
  await screen.findByLabelText(submitLabel);
  await fillField('Password', password);
  await pressControl(submitLabel);
  await pressControl(/^Delete( permanently)?$/);
}
