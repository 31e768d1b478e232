import { encodeLabelJob, getLanguageDefaults } from '@prumo/domain/labels';
import { waitFor } from '@testing-library/react-native';
import { buildLabel } from '../../dev/demo/labels';
import { createFakeClock } from '../../dev/fakes/clock';
import { startFakePrinterServer } from '../../dev/fakes/printerServer';
import { createFakeTcpSocket } from '../../dev/fakes/tcpSocket';
import findPrinters from '../../src/state/labels/findPrinters';
import sendPrintJob from '../../src/state/labels/sendPrintJob';

const STATUS_LANGUAGES = ['zpl', 'escpos', 'tspl'];
const LABELS = Array.from({ length: 40 }, () =>
  buildLabel({}, { preparerName: 'Ana', storeName: 'Centro', copyCount: 1 }),
);

let fakePrinter;
let adapters;

beforeEach(async () => {
  fakePrinter = await startFakePrinterServer();
  const clock = createFakeClock();
  adapters = { clock, tcpSocket: createFakeTcpSocket({ openTransport: fakePrinter.openTransport, clock }) };
});

// Whatever a job's result, its socket is destroyed and the printer is free for another device.
afterEach(async () => {
  try {
    expect(adapters.tcpSocket.sockets.filter((socket) => !socket.destroyed)).toEqual([]);
    await waitFor(() => expect(fakePrinter.getOpenConnectionCount()).toBe(0));
  } finally {
    await fakePrinter.stop();
  }
});

function encodeJob(language) {
  return encodeLabelJob(LABELS, getLanguageDefaults(language), { locale: 'pt-BR', timezone: 'America/Sao_Paulo' });
}

/** Resolves to the job's result or to its error. */
function sendJob({ language = 'zpl', ...fields } = {}) {
  const printer = { host: '192.0.2.50', port: 9100, language, answersStatus: true, ...fields };
  return sendPrintJob(adapters, printer, { bytes: encodeJob(language), copyCount: 40 }).catch((error) => error);
}

async function expireStatusQuery() {
  await waitFor(() => expect(fakePrinter.getQueryCount()).toBeGreaterThan(0));
  adapters.clock.advanceTime(3000);
}

function waitForWholeJob(language = 'zpl') {
  const expectedHex = Buffer.from(encodeJob(language)).toString('hex');
  return waitFor(() => expect(fakePrinter.listJobs().map((job) => job.toString('hex'))).toEqual([expectedHex]));
}

test.each([...STATUS_LANGUAGES, 'text'])('40 labels in %s arrive whole over one connection', async (language) => {
  expect(await sendJob({ language })).toEqual({ hasAnsweredStatus: language !== 'text' });
  await waitForWholeJob(language);
});

test.each(STATUS_LANGUAGES)('a %s printer without paper gets no job', async (language) => {
  fakePrinter.setMode('paper_out');

  expect(await sendJob({ language })).toMatchObject({ code: 'printer_paper_out' });
  expect(fakePrinter.listJobs()).toEqual([]);
});

test.each(STATUS_LANGUAGES)('an untested %s printer reports its open cover', async (language) => {
  fakePrinter.setMode('cover_open');

  expect(await sendJob({ language, answersStatus: null })).toMatchObject({ code: 'printer_cover_open' });
});

test('a Bematech is ready once its paper sensor has replied', async () => {
  expect(await sendJob({ language: 'escpos', model: 'bematech' })).toEqual({ hasAnsweredStatus: true });
});

test('a Bematech reports missing paper', async () => {
  fakePrinter.setMode('paper_out');

  expect(await sendJob({ language: 'escpos', model: 'bematech' })).toMatchObject({ code: 'printer_paper_out' });
});

test('no reply from a printer with answersStatus means not ready', async () => {
  fakePrinter.setMode('silent');

  const result = sendJob();
  await expireStatusQuery();

  expect(await result).toMatchObject({ code: 'printer_not_ready' });
  expect(fakePrinter.listJobs()).toEqual([]);
});

test('no reply from an untested printer lets the job through', async () => {
  fakePrinter.setMode('silent');

  const result = sendJob({ answersStatus: null });
  await expireStatusQuery();

  expect(await result).toEqual({ hasAnsweredStatus: false });
  await waitForWholeJob();
});

test('a printer without answersStatus gets no status query', async () => {
  await sendJob({ answersStatus: false });

  await waitForWholeJob();
  expect(fakePrinter.getQueryCount()).toBe(0);
});

test('every byte reaches a slow printer when the socket closes right after the write', async () => {
  fakePrinter.setMode('slow');

  expect(await sendJob({ answersStatus: false })).toEqual({ hasAnsweredStatus: false });
  await waitForWholeJob();
});

test('the socket fake drops a write that end() overtakes', async () => {
  const socket = adapters.tcpSocket.createConnection({}, () =>
    socket.write('first', undefined, () => {
      socket.write('second');
      socket.end();
    }),
  );
  await new Promise((resolve) => socket.on('close', resolve));
  socket.destroy();

  await waitFor(() => expect(fakePrinter.listJobs().map(String)).toEqual(['first']));
});

test('twenty attempts at an unreachable printer use one socket at a time', async () => {
  fakePrinter.setMode('unreachable');
  const timer = setInterval(() => adapters.clock.advanceTime(5000), 5);

  const errors = await Promise.all(Array.from({ length: 20 }, () => sendJob()));
  clearInterval(timer);

  expect(errors.map((error) => error.code)).toEqual(Array(20).fill('printer_unreachable'));
  expect(adapters.tcpSocket.sockets).toHaveLength(20);
  expect(adapters.tcpSocket.getMaxLiveSocketCount()).toBe(1);
});

test('a connection lost during a job is reported as interrupted and not retried', async () => {
  fakePrinter.setMode('disconnecting');

  expect(await sendJob()).toMatchObject({ code: 'printer_interrupted' });
  expect(adapters.tcpSocket.sockets).toHaveLength(1);
});

test('the socket is bound to Wi-Fi only for a printer with isWifiOnly', async () => {
  await sendJob();
  await sendJob({ isWifiOnly: true });

  expect(adapters.tcpSocket.sockets.map((socket) => socket.options)).toEqual([
    { host: '192.0.2.50', port: 9100, connectTimeout: 5000 },
    { host: '192.0.2.50', port: 9100, connectTimeout: 5000, interface: 'wifi' },
  ]);
});

test('a printer that rejects connections for 2 s gets the job once', async () => {
  adapters.tcpSocket.setRejecting(true);

  const result = sendJob();
  await waitFor(() => expect(adapters.tcpSocket.sockets.length).toBeGreaterThan(1));
  adapters.tcpSocket.setRejecting(false);
  adapters.clock.advanceTime(2000);

  expect(await result).toEqual({ hasAnsweredStatus: true });
  await waitForWholeJob();
});

test.each(STATUS_LANGUAGES)('a %s printer whose paper ends during a job says so', async (language) => {
  fakePrinter.setMode('paper_ending');

  expect(await sendJob({ language })).toMatchObject({ code: 'printer_paper_ended' });
});

describe('findPrinters', () => {
  const NETWORK = { ipAddress: '192.0.2.40', subnetMask: '255.255.255.224' };

  /** Resolves to the last progress. The search is cancelled once `maxCheckedCount` hosts have been checked. */
  async function searchNetwork(network, maxCheckedCount = Infinity) {
    const controller = new AbortController();
    let lastProgress;
    function onProgress(progress) {
      lastProgress = progress;
      if (progress.checkedCount >= maxCheckedCount) controller.abort();
    }
    const connectivity = { getLocalNetwork: async () => network };
    await findPrinters({ ...adapters, connectivity }, { signal: controller.signal, onProgress });
    return lastProgress;
  }

  test("lists the hosts of the device's subnet that accept port 9100", async () => {
    const { hosts, ...counts } = await searchNetwork(NETWORK);

    expect([hosts.sort(), counts]).toEqual([['192.0.2.50', '192.0.2.51'], { hostCount: 29, checkedCount: 29 }]);
    expect(new Set(adapters.tcpSocket.sockets.map(({ options }) => options.port))).toEqual(new Set([9100]));
  });

  test('sends no bytes', async () => {
    await searchNetwork(NETWORK);

    await waitFor(() => expect(fakePrinter.getOpenConnectionCount()).toBe(0));
    expect([fakePrinter.listJobs(), fakePrinter.getQueryCount()]).toEqual([[], 0]);
  });

  test('starts no probe after it is cancelled', async () => {
    await searchNetwork(NETWORK, 5);

    expect(adapters.tcpSocket.sockets).toHaveLength(6);
  });

  test('rejects without a local network', async () => {
    await expect(searchNetwork(null)).rejects.toMatchObject({ code: 'no_local_network' });
  });
});
