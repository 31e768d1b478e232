import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../../src/App';
import { setActiveStore } from '../../../src/state/scope/thunks';
import { createDevice } from './device';

/** Renders the real app on `device`. `screen` then queries this device. */
export function launchApp(device) {
  device.view?.unmount();
  device.view = render(<App adapters={device.adapters} />);
}

/** Returns a new device that shows Home for `person` in `store`, with their session as `device.session`. */
export async function launchSignedInApp(server, person, store, deviceOptions) {
  const device = await createDevice(server, deviceOptions);
  device.session = await device.signIn(person);
  await device.session.reduxStore.dispatch(setActiveStore(store.id));
  launchApp(device);
  await screen.findAllByRole('tab');
  return device;
}

function getPressableControl(name) {
  const element = screen.queryAllByLabelText(name).at(-1) ?? screen.queryAllByText(name).at(-1);
  if (!element) throw new Error(`No control has the label or text ${name}`);
  expect(element).toBeEnabled();
  expect(element).not.toBeBusy();
  return element;
}

/** Adds the screen's texts to `error`. A `getBy` query would format the whole tree on each poll. */
function appendScreenTexts(error) {
  const texts = screen
    .queryAllByText(/./)
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
  const message = `${error.message}\n\nThe screen shows: ${texts.join(' | ')}`;
  return Object.assign(error, { message, stack: error.stack.replace(error.message, () => message) });
}

/** Presses the topmost control whose accessibility label, or else text, is `name`, once it is enabled and idle. */
export async function pressControl(name) {
  const control = await waitFor(() => getPressableControl(name), { onTimeout: appendScreenTexts });
  fireEvent.press(control);
}

export async function pressControls(...names) {
  for (const name of names) await pressControl(name);
}

export async function fillField(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

/** Chooses `value`, `YYYY-MM-DD` or `HH:mm`, in the date or time field `label`. */
export async function pickDateTime(label, value) {
  await pressControl(label);
  await fillField(value.includes(':') ? 'HH:mm' : 'YYYY-MM-DD', value);
  await pressControl('Done');
}
