// Gives the browser preview, which cannot open TCP sockets, access to the fake printer.
import express from 'express';
import iconv from 'iconv-lite';
import { WebSocketServer } from 'ws';
import { PRINTER_MODES } from '../fakes/printerServer.js';
import { renderZpl } from '../fakes/renderZpl.js';

const MAX_SHOWN_JOB_COUNT = 3;
const NORMAL_CLOSE_CODE = 1000;
const ERROR_CLOSE_CODE = 1011;

/** Relays each WebSocket at /dev/printer/socket over a TCP connection to `fakePrinter`. */
export function attachPrinterBridge(httpServer, fakePrinter) {
  new WebSocketServer({ server: httpServer, path: '/dev/printer/socket' }).on('connection', (webSocket) => {
    const transport = fakePrinter.openTransport({
      onOpen() {
        webSocket.on('message', (bytes) => transport.write(bytes));
        webSocket.send('connected');
      },
      onData: (bytes) => webSocket.send(bytes),
      onClose: ({ hasFailed }) => webSocket.close(hasFailed ? ERROR_CLOSE_CODE : NORMAL_CLOSE_CODE),
    });
    webSocket.on('close', transport.close);
  });
}

/** Returns ZPL as PNG images, and other languages as text in their default code page. */
async function describeJob(bytes) {
  const text = bytes.toString();
  if (text.startsWith('^XA')) return { images: await renderZpl(text), text };
  return { images: [], text: iconv.decode(bytes, text.includes('CODEPAGE 1252') ? 'windows1252' : 'cp850') };
}

/** Routes that show the latest jobs of `fakePrinter` and set its mode. */
export function createPrinterRouter(fakePrinter) {
  const router = express.Router();

  router.get('/', async (request, response) => {
    const jobs = fakePrinter.listJobs().slice(-MAX_SHOWN_JOB_COUNT).reverse();
    response.json({
      mode: fakePrinter.getMode(),
      modes: PRINTER_MODES,
      jobs: await Promise.all(jobs.map(describeJob)),
    });
  });

  router.put('/', express.json(), (request, response) => {
    fakePrinter.setMode(request.body.mode);
    response.status(204).end();
  });
  return router;
}
