import AppError from '../utils/AppError';

const REQUEST_TIMEOUT_MS = 10_000;
const FILE_TIMEOUT_MS = 120_000;

/**
 * Builds the HTTP client. A failed call rejects with an AppError whose `status` is null unless this API answered.
 * `onRequest(method)` is called before each call, and the function that it returns with the call's `{status, error}`.
 */
export default function createApiClient({ adapters, correctedClock, token, onRequest }) {
  const { config, http } = adapters;
  const authorizationHeaders = token ? { Authorization: `Bearer ${token}` } : {};

  async function fetchResult(path, { isBinary, ...init }) {
    const sentAt = adapters.clock.now();
    // Following a 301 or 302 turns a POST into a GET, whose success would acknowledge a write that was not stored.
    const response = await http.fetch(config.apiUrl + path, { ...init, redirect: 'error' });
    const serverTime = response.headers.get('X-Server-Time');
    // A captive portal or a proxy answers without this header, with any status.
    if (!serverTime) throw new Error(`status ${response.status} without X-Server-Time`);

    correctedClock.recordServerTime(serverTime, sentAt);
    if (init.method === 'HEAD') return { status: response.status, body: response.ok };
    if (response.ok && isBinary) return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
    const body = response.status === 204 ? null : JSON.parse(await response.text());
    if (response.ok) return { status: response.status, body };
    if (!body.error?.code) throw new Error(`status ${response.status} without error.code`);
    return { status: response.status, error: body.error };
  }

  async function fetchWithTimeout(path, init, timeoutMs) {
    const controller = new AbortController();
    const timer = adapters.clock.setTimeout(() => controller.abort(), timeoutMs);
    try {
      const headers = { ...authorizationHeaders, ...init.headers };
      return await fetchResult(path, { ...init, headers, signal: controller.signal });
    } catch (error) {
      const code = controller.signal.aborted ? 'timeout' : 'network';
      return { status: null, error: { code, message: `${init.method} ${path} failed: ${error.message}` } };
    } finally {
      adapters.clock.clearTimeout(timer);
    }
  }

  async function sendRequest(path, init, timeoutMs = REQUEST_TIMEOUT_MS) {
    const handleResult = onRequest?.(init.method);
    const { status, body, error } = await fetchWithTimeout(path, init, timeoutMs);
    handleResult?.({ status, error });
    if (error) throw new AppError(error.code, error.message, { status, details: error.details });
    return body;
  }

  function sendJson(method, path, body, headers) {
    const content = body && { headers: { 'Content-Type': 'application/json', ...headers }, body: JSON.stringify(body) };
    return sendRequest(path, { method, ...content });
  }

  /** Posts `uploadPart`, from the photoFiles or documentPicker adapter, as the multipart field `file`. */
  function uploadFile(path, uploadPart, textFields = {}) {
    const body = http.createFormData();
    Object.entries(textFields).forEach(([name, value]) => body.append(name, value));
    body.append('file', uploadPart);
    return sendRequest(path, { method: 'POST', body }, FILE_TIMEOUT_MS);
  }

  return {
    sendJson,
    uploadFile,
    /** Resolves to the bytes of the response, as a Uint8Array. */
    downloadFile: (path) => sendRequest(path, { method: 'GET', isBinary: true }, FILE_TIMEOUT_MS),
    /** Resolves to whether the API serves a file at `path`, without downloading it. */
    hasFile: (path) => sendRequest(path, { method: 'HEAD' }),
    get: (path) => sendJson('GET', path),
    post: (path, body) => sendJson('POST', path, body),
    put: (path, body) => sendJson('PUT', path, body),
    delete: (path, body) => sendJson('DELETE', path, body),
    /** Returns an expo-image `source` for an authenticated path. */
    getImageSource: (path) => ({ uri: config.apiUrl + path, headers: authorizationHeaders }),
  };
}
