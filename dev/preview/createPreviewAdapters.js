import * as indexedDb from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import { createFakeAppAdapters } from '../fakes/appAdapters';
import { createFakeSharing } from '../fakes/files';
import { createFakeSqlite } from '../fakes/sqlite';
import { createFakeTcpSocket } from '../fakes/tcpSocket';
import { downloadSharedItem, encodeJpeg, pickFiles } from './browserFiles';
import { createPrinterTransport } from './printerTransport';

/** Returns a Map-like disk that IndexedDB keeps, so that reloading the page is an app restart. */
async function loadStorage() {
  const entries = new Map(await indexedDb.entries());
  return {
    has: (key) => entries.has(key),
    get: (key) => entries.get(key),
    keys: () => entries.keys(),
    set(key, value) {
      entries.set(key, value);
      indexedDb.set(key, value);
    },
    delete(key) {
      entries.delete(key);
      indexedDb.del(key);
    },
  };
}

/** Returns the result of `fetchValue` and saves it under `key`, or the saved one when the API is unreachable. */
async function fetchWithFallback(storage, key, fetchValue) {
  try {
    storage.set(key, await fetchValue());
  } catch (error) {
    if (!storage.has(key)) throw error;
  }
  return storage.get(key);
}

async function fetchSqliteBinary(apiUrl) {
  const response = await fetch(`${apiUrl}/dev/sqlite/sql-wasm-browser.wasm`);
  return response.arrayBuffer();
}

async function fetchClockOffsetMs(apiUrl) {
  const response = await fetch(`${apiUrl}/dev/clock`);
  return Date.parse((await response.json()).now) - Date.now();
}

/** Keeps the fake's airplane mode across reloads of this tab. */
function persistConnectivity(connectivity) {
  connectivity.setOnline(sessionStorage.getItem('isOnline') !== 'false');
  connectivity.subscribe((isOnline) => sessionStorage.setItem('isOnline', isOnline));
}

export default async function createPreviewAdapters(apiUrl) {
  const storage = await loadStorage();
  const [wasmBinary, clockOffsetMs] = await Promise.all([
    fetchWithFallback(storage, 'preview/sqliteBinary', () => fetchSqliteBinary(apiUrl)),
    fetchWithFallback(storage, 'preview/clockOffsetMs', () => fetchClockOffsetMs(apiUrl)),
  ]);
  const SQL = await initSqlJs({ wasmBinary });
  const host = { fetch: window.fetch.bind(window), FormData, crypto, encodeJpeg };
  const adapters = createFakeAppAdapters({ apiUrl, host, storage, languageTags: navigator.languages });
  adapters.clock.setTime(Date.now() + clockOffsetMs);
  persistConnectivity(adapters.connectivity);

  return {
    ...adapters,
    sqlite: createFakeSqlite(SQL, storage),
    tcpSocket: createFakeTcpSocket({ openTransport: createPrinterTransport(apiUrl), clock: adapters.clock }),
    sharing: createFakeSharing(downloadSharedItem),
    documentPicker: { pickFiles, deleteCopies: async () => {} },
    crashReporter: { recordError: console.error },
  };
}
