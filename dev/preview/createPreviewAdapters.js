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

export default async function createPreviewAdapters(apiUrl) {
  const [storage, SQL, serverClock] = await Promise.all([
    loadStorage(),
    initSqlJs({ locateFile: (fileName) => `${apiUrl}/dev/sqlite/${fileName}` }),
    fetch(`${apiUrl}/dev/clock`).then((response) => response.json()),
  ]);
  const host = { fetch: window.fetch.bind(window), FormData, crypto, encodeJpeg };
  const adapters = createFakeAppAdapters({ apiUrl, host, storage, languageTags: navigator.languages });
  adapters.clock.setTime(serverClock.now);

  return {
    ...adapters,
    sqlite: createFakeSqlite(SQL, storage),
    tcpSocket: createFakeTcpSocket({ openTransport: createPrinterTransport(apiUrl), clock: adapters.clock }),
    sharing: createFakeSharing(downloadSharedItem),
    documentPicker: { pickFiles },
    crashReporter: { recordError: console.error },
  };
}
