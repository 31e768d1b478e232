import './nativeModules';
import { File, Paths } from 'expo-file-system';
import ReactNativeFormData from 'react-native/Libraries/Network/FormData';
import createApiClient from '../../../src/api/createApiClient';
import clock from '../../../src/platform/clock';
import http from '../../../src/platform/http';
import photoFiles from '../../../src/platform/photoFiles';

const { NativeRequest } = globalThis.expo.modules.ExpoFetchModule;
const api = createApiClient({ adapters: { config: { apiUrl: 'https://api.test' }, http, clock }, token: 'token-1' });
let startRequest;

beforeEach(() => {
  // jest-expo leaves Node's FormData in place of the one that a device has.
  globalThis.FormData = jest.requireActual('expo/src/winter/FormData').installFormDataPatch(ReactNativeFormData);
  startRequest = jest.spyOn(NativeRequest.prototype, 'start').mockRejectedValue(new Error('Unable to resolve host'));
});

afterEach(() => jest.useRealTimers());

function getNativeRequest() {
  const [url, { method, headers }, bodyBytes] = startRequest.mock.lastCall;
  return { url, method, headers: Object.fromEntries(headers), body: Buffer.from(bodyBytes).toString() };
}

test('a JSON request reaches the native client with its token and UTF-8 body', async () => {
  await expect(api.post('/products', { name: 'Feijão' })).rejects.toMatchObject({ code: 'network' });

  expect(getNativeRequest()).toEqual({
    url: 'https://api.test/products',
    method: 'POST',
    headers: { Authorization: 'Bearer token-1', 'Content-Type': 'application/json' },
    body: '{"name":"Feijão"}',
  });
});

test("a photo's upload part is encoded as a multipart file with its name and bytes", async () => {
  const file = new File(Paths.document, 'photo.jpg');
  file.create();
  file.write('JPEG');

  const upload = api.uploadFile('/media', await photoFiles.getUploadPart('photo.jpg'));

  await expect(upload).rejects.toMatchObject({ code: 'network' });
  expect(getNativeRequest().body).toMatch(/name="file"; filename="photo.jpg"\r\n(.+\r\n)?\r\nJPEG\r\n/);
});

test('a request without a response is cancelled after 10 s', async () => {
  jest.useFakeTimers();
  const cancelRequest = jest.spyOn(NativeRequest.prototype, 'cancel');
  startRequest.mockReturnValue(
    new Promise((_resolve, reject) => cancelRequest.mockImplementation(() => reject(new Error('Canceled')))),
  );

  const [result] = await Promise.allSettled([api.get('/me'), jest.advanceTimersByTimeAsync(10_000)]);

  expect(result.reason.code).toBe('timeout');
});
