import nativeModules from './nativeModules';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Modal, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Sheet from '../../../src/components/Sheet';
import { FeedbackContext } from '../../../src/hooks/useFeedback';
import { createI18n } from '../../../src/locales';
import dateTimePicker from '../../../src/platform/dateTimePicker';

const i18n = createI18n();

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <FeedbackContext value={{ showToast: jest.fn() }}>{children}</FeedbackContext>
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

function createAndroidDriver(mode) {
  const { open } = mode === 'date' ? nativeModules.datePicker : nativeModules.timePicker;
  let closeDialog;
  let timestamp;
  open.mockImplementation(({ value }) => {
    timestamp = value;
    return new Promise((resolve) => (closeDialog = resolve));
  });
  return {
    getSelection: () => [new Date(timestamp).toISOString(), open.mock.lastCall[0].timeZoneName],
    selectInstant: (instant) => (timestamp = Date.parse(instant)),
    confirmSelection: () => closeDialog({ action: `${mode}SetAction`, timestamp, utcOffset: 0 }),
    cancelSelection: () => closeDialog({ action: 'dismissedAction' }),
  };
}

function createIosDriver() {
  const getWheels = () => screen.UNSAFE_getByType('RNDateTimePicker');
  return {
    getSelection: () => [new Date(getWheels().props.date).toISOString(), getWheels().props.timeZoneName],
    selectInstant: (instant) => fireEvent(getWheels(), 'change', { nativeEvent: { timestamp: Date.parse(instant) } }),
    confirmSelection: () => fireEvent.press(screen.getByLabelText('OK')),
    cancelSelection: () => fireEvent.press(screen.getByLabelText('Fechar')),
  };
}

function openPicker(mode, value) {
  const driver = Platform.select({ android: createAndroidDriver, ios: createIosDriver })(mode);
  const [onConfirm, onCancel] = [jest.fn(), jest.fn()];
  const buildElement = () => (
    <dateTimePicker.Picker
      mode={mode}
      value={value}
      confirmLabel="OK"
      cancelLabel="Cancelar"
      onConfirm={(pickedValue) => onConfirm(pickedValue)}
      onCancel={() => onCancel()}
    />
  );
  render(buildElement(), { wrapper: Providers });
  return { ...driver, onConfirm, onCancel, rerenderParent: () => screen.rerender(buildElement()) };
}

test.each([
  ['date', '2026-03-01', '2026-03-01T12:00:00.000Z'],
  ['time', '23:30', '2000-01-01T23:30:00.000Z'],
])('a %s picker opens on %s in a fixed time zone', (mode, value, expectedInstant) => {
  expect(openPicker(mode, value).getSelection()).toEqual([expectedInstant, 'GMT']);
});

test.each([
  { mode: 'date', value: '2026-03-01', instant: '2026-12-31T12:00:00Z', expectedValue: '2026-12-31' },
  { mode: 'time', value: '23:30', instant: '2000-01-01T00:05:00Z', expectedValue: '00:05' },
])('a $mode picker confirms $expectedValue', async ({ mode, value, instant, expectedValue }) => {
  const picker = openPicker(mode, value);

  picker.selectInstant(instant);
  picker.confirmSelection();

  await waitFor(() => expect(picker.onConfirm).toHaveBeenCalledWith(expectedValue));
});

test('a picker keeps the selection when its parent renders again', () => {
  const picker = openPicker('date', '2026-03-01');
  picker.selectInstant('2026-03-20T12:00:00Z');

  picker.rerenderParent();

  expect(picker.getSelection()).toEqual(['2026-03-20T12:00:00.000Z', 'GMT']);
});

test('a dismissed picker calls onCancel', async () => {
  const picker = openPicker('date', '2026-03-01');

  picker.cancelSelection();

  await waitFor(() => expect(picker.onCancel).toHaveBeenCalledTimes(1));
});

test('a sheet, which holds the iOS picker, does not rotate a landscape screen', () => {
  render(<Sheet title="Data" />, { wrapper: Providers });

  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});
