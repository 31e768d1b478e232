import { createFakeCamera } from './camera.js';
import { createFakeClock } from './clock.js';
import { createEmitter } from './emitter.js';
import { createFakeExactAlarms } from './exactAlarms.js';
import FakeDateTimePicker from './FakeDateTimePicker.js';
import FakePinMap from './FakePinMap.js';
import { createFakeDocumentPicker, createFakeSharing } from './files.js';
import { createFakePreferenceStorage, createFakeSecureStorage } from './keyValueStorage.js';
import { createFakeLocation } from './location.js';
import { createFakeNetwork } from './network.js';
import { createFakePhotoFiles } from './photoFiles.js';
import { createFakePushGateway } from './pushGateway.js';

function createCryptoAdapter(webCrypto) {
  return {
    createUuid: () => webCrypto.randomUUID(),
    async computeSha256(text) {
      const digest = await webCrypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
  };
}

function createFakeSystem(languageTags) {
  let settingsOpenCount = 0;
  let isSplashVisible = true;
  return {
    getDeviceModel: () => 'moto g24',
    getLanguageTags: () => languageTags,
    getTimezone: () => 'America/Sao_Paulo',
    async openSettings() {
      settingsOpenCount += 1;
    },
    async hideSplashScreen() {
      isSplashVisible = false;
    },
    getSettingsOpenCount: () => settingsOpenCount,
    isSplashVisible: () => isSplashVisible,
  };
}

/**
 * Builds the fakes that the preview and the tests share; each adds `sqlite` and `tcpSocket`.
 * `host` has the environment's `fetch`, `FormData`, `crypto` and `encodeJpeg`. `storage`, a Map, is the device's disk.
 */
export function createFakeAppAdapters({ apiUrl, host, storage, languageTags, initialSafeAreaMetrics = null }) {
  const clock = createFakeClock();
  const foregroundChanges = createEmitter();
  const recordedErrors = [];

  return {
    ...createFakeNetwork(host),
    config: { apiUrl, appVersion: '1.0.0', initialSafeAreaMetrics },
    clock,
    crypto: createCryptoAdapter(host.crypto),
    secureStorage: createFakeSecureStorage(storage),
    preferenceStorage: createFakePreferenceStorage(storage),
    appState: { subscribe: foregroundChanges.subscribe, setForeground: foregroundChanges.emit },
    system: createFakeSystem(languageTags),
    camera: createFakeCamera(storage),
    photoFiles: createFakePhotoFiles(storage, host),
    location: createFakeLocation(clock),
    map: { PinMap: FakePinMap },
    dateTimePicker: { Picker: FakeDateTimePicker },
    pushGateway: createFakePushGateway(clock),
    exactAlarms: createFakeExactAlarms(),
    backgroundTask: { register: async () => storage.set('backgroundTask', 'registered') },
    sharing: createFakeSharing(),
    documentPicker: createFakeDocumentPicker(),
    crashReporter: { recordedErrors, recordError: (error) => recordedErrors.push(error) },
  };
}
