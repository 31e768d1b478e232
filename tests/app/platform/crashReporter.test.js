import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import createCrashReporter from '../../../src/platform/crashReporter';
import AppError from '../../../src/utils/AppError';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
  recordError: jest.fn(),
}));

const HERMES_FRAME = '    at saveAnswer (address at index.android.bundle:1:48213)';

function createHermesError(message) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${HERMES_FRAME}` });
}

function getReport(thrownValue) {
  createCrashReporter({ hasFirebase: true }).recordError(thrownValue);
  return recordError.mock.lastCall[1];
}

beforeEach(() => jest.clearAllMocks());

test('a build without Firebase drops reports and never starts Crashlytics', () => {
  createCrashReporter({ hasFirebase: false }).recordError(new Error('Disk is full'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test.each([
  'No account for ana@example.com',
  'Cannot read file:///storage/Download/Ana Souza.pfx',
  'Invalid note: left the key\n    at Rua Augusta (Ana:1:2)',
  '',
])('a report keeps the name and frames and drops the message %j', (message) => {
  const report = getReport(createHermesError(message));

  expect([report.message, report.stack]).toEqual(['TypeError', `Error: TypeError\n${HERMES_FRAME}`]);
});

test("a report keeps an error's code and drops its other properties", () => {
  const report = getReport(new AppError('duplicate', 'Ana exists', { details: { name: 'Ana' } }));

  expect([report.message, report.details]).toEqual(['Error duplicate', undefined]);
});

test('a thrown value that is not an Error is reported by its type only', () => {
  expect(getReport('ana@example.com').message).toBe('A value of type string was thrown');
});

test("an uncaught error reaches Crashlytics's own handler without its message", () => {
  const handleUncaughtError = jest.fn();
  ErrorUtils.setGlobalHandler(handleUncaughtError);
  createCrashReporter({ hasFirebase: true });

  ErrorUtils.getGlobalHandler()(createHermesError('No account for ana@example.com'), true);

  expect(handleUncaughtError).toHaveBeenCalledWith(new Error('TypeError'), true);
});

test('a rejection that Hermes reports as unhandled reaches Crashlytics without its message', () => {
  const enablePromiseRejectionTracker = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  createCrashReporter({ hasFirebase: true });
  const [{ allRejections, onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, createHermesError('No account for ana@example.com'));

  expect([allRejections, recordError.mock.lastCall[1].message]).toEqual([true, 'TypeError']);
});
