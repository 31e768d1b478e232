// Stubs of the native side only, so that each library's own JavaScript runs between the adapter and the assertion.
// Import this file before any adapter.
import { NativeModules } from 'react-native';

// jest-expo stubs Expo Go, in which the libraries turn features off.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

function installExpoModule(name, methodNames, constants = {}) {
  const listeners = new Set();
  const nativeModule = {
    __expo_module_name__: name,
    ...constants,
    ...Object.fromEntries(methodNames.map((methodName) => [methodName, jest.fn()])),
    addListener(eventName, callback) {
      const listener = { eventName, callback };
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit(eventName, payload) {
      for (const listener of listeners) if (listener.eventName === eventName) listener.callback(payload);
    },
  };
  globalThis.expo.modules[name] = nativeModule;
  beforeEach(() => methodNames.forEach((methodName) => nativeModule[methodName].mockReset()));
  return nativeModule;
}

function installReactNativeModule(name, methodNames) {
  const methods = Object.fromEntries(methodNames.map((methodName) => [methodName, jest.fn()]));
  Object.defineProperty(NativeModules, name, { value: { ...methods, addListener() {}, removeListeners() {} } });
  beforeEach(() => Object.values(methods).forEach((method) => method.mockReset()));
  return methods;
}

class NativeDatabase {
  constructor(path, options) {
    Object.assign(this, { path, options });
  }
  async initAsync() {}
}

export default {
  backgroundTask: installExpoModule('ExpoBackgroundTask', ['getStatusAsync', 'registerTaskAsync']),
  camera: installExpoModule('ExpoCamera', ['getCameraPermissionsAsync', 'requestCameraPermissionsAsync']),
  documentPicker: installExpoModule('ExpoDocumentPicker', ['getDocumentAsync']),
  fileFlush: installExpoModule('FileFlush', ['flushAsync']),
  imageManipulator: installExpoModule('ExpoImageManipulator', ['manipulate']),
  intentLauncher: installExpoModule('ExpoIntentLauncher', ['startActivity']),
  notificationChannelGroups: installExpoModule('ExpoNotificationChannelGroupManager', []),
  notificationChannels: installExpoModule('ExpoNotificationChannelManager', ['setNotificationChannelAsync']),
  notificationEmitter: installExpoModule('ExpoNotificationsEmitter', [
    'getLastNotificationResponse',
    'clearLastNotificationResponse',
  ]),
  notificationHandler: installExpoModule('ExpoNotificationsHandlerModule', ['handleNotificationAsync']),
  notificationPermissions: installExpoModule('ExpoNotificationPermissionsModule', [
    'getPermissionsAsync',
    'requestPermissionsAsync',
  ]),
  notificationPresenter: installExpoModule('ExpoNotificationPresenter', ['dismissNotificationAsync']),
  notificationScheduler: installExpoModule('ExpoNotificationScheduler', [
    'scheduleNotificationAsync',
    'cancelScheduledNotificationAsync',
    'getAllScheduledNotificationsAsync',
  ]),
  print: installExpoModule('ExpoPrint', ['printToFileAsync']),
  secureStore: installExpoModule(
    'ExpoSecureStore',
    ['getValueWithKeyAsync', 'setValueWithKeyAsync', 'deleteValueWithKeyAsync'],
    {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    },
  ),
  sharing: installExpoModule('ExpoSharing', ['shareAsync']),
  splashScreen: installExpoModule('ExpoSplashScreen', ['preventAutoHideAsync', 'hide']),
  sqlite: installExpoModule('ExpoSQLite', ['ensureDatabasePathExistsAsync', 'deleteDatabaseAsync'], {
    defaultDatabaseDirectory: '/files/SQLite',
    NativeDatabase,
  }),
  taskManager: installExpoModule('ExpoTaskManager', ['isTaskRegisteredAsync', 'notifyTaskFinishedAsync'], {
    EVENT_NAME: 'TaskManager.executeTask',
  }),

  datePicker: installReactNativeModule('RNCDatePicker', ['open', 'dismiss']),
  timePicker: installReactNativeModule('RNCTimePicker', ['open', 'dismiss']),
  materialDatePicker: installReactNativeModule('RNCMaterialDatePicker', []),
  materialTimePicker: installReactNativeModule('RNCMaterialTimePicker', []),
  maps: installReactNativeModule('RNMapsAirModule', []),
  netInfo: installReactNativeModule('RNCNetInfo', ['configure', 'getCurrentState']),
  permissions: installReactNativeModule('RNPermissions', ['canScheduleExactAlarms', 'openSettings']),
  tcpSockets: installReactNativeModule('TcpSockets', ['connect', 'write', 'end', 'destroy']),
};
