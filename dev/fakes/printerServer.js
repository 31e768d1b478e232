import { once } from 'node:events';
import net from 'node:net';

const LOOPBACK_HOST = '127.0.0.1';
const SLOW_READ_DELAY_MS = 400;

/**
 * `silent` prints but ignores status queries. `slow` pauses before each read. `disconnecting` resets the connection
 * when a job starts to arrive. `unreachable` never completes a connection. `paper_ending` becomes `paper_out` during a job.
 */
export const PRINTER_MODES = [
  'ready',
  'silent',
  'slow',
  'paper_out',
  'paper_ending',
  'cover_open',
  'disconnecting',
  'unreachable',
];

const STATUS_QUERY_PATTERN = /~HS|\x10\x04[\x02\x04]|\x1b!\?/g;

function buildStatusReply(query, mode) {
  const paperOut = Number(mode === 'paper_out');
  const coverOpen = Number(mode === 'cover_open');
  const zplStrings = [
    `030,${paperOut},0,0320,000,0,0,0,000,0,0,0`,
    `000,0,${coverOpen},0,0,2,4,0,00000000,1,000`,
    '1234,0',
  ];
  return {
    '~HS': zplStrings.map((string) => `\x02${string}\x03\r\n`).join(''),
    '\x10\x04\x02': String.fromCharCode(0x12 | (coverOpen * 0x04) | (paperOut * 0x20)),
    '\x10\x04\x04': String.fromCharCode(0x12 | (paperOut * 0x60)),
    '\x1b!?': String.fromCharCode(coverOpen | (paperOut * 0x04)),
  }[query];
}

/** Starts a TCP server on a free loopback port that behaves like a ZPL, ESC/POS or TSPL network printer. */
export async function startFakePrinterServer() {
  const sockets = new Set();
  const connections = [];
  let mode = 'ready';

  const getJobText = (connection) => connection.receivedText.replace(STATUS_QUERY_PATTERN, '');

  function serveConnection(socket) {
    const connection = { receivedText: '', queryCount: 0 };
    connections.push(connection);
    sockets.add(socket);

    function delayNextRead() {
      if (mode !== 'slow') return;
      socket.pause();
      setTimeout(() => socket.resume(), SLOW_READ_DELAY_MS).unref();
    }

    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    socket.on('data', (chunk) => {
      connection.receivedText += chunk.toString('latin1');
      if (mode === 'disconnecting' && getJobText(connection)) return socket.resetAndDestroy();
      if (mode === 'paper_ending' && getJobText(connection)) mode = 'paper_out';

      const newQueries = (connection.receivedText.match(STATUS_QUERY_PATTERN) ?? []).slice(connection.queryCount);
      connection.queryCount += newQueries.length;
      if (mode !== 'silent') newQueries.forEach((query) => socket.write(buildStatusReply(query, mode), 'latin1'));
      return delayNextRead();
    });
    delayNextRead();
  }

  const server = net.createServer(serveConnection).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address();

  return {
    getMode: () => mode,
    setMode(value) {
      if (!PRINTER_MODES.includes(value)) throw new RangeError(`mode must be in PRINTER_MODES, received ${value}`);
      mode = value;
    },
    /** Lists what each connection delivered, without status queries, as Buffers. */
    listJobs: () =>
      connections.map((connection) => Buffer.from(getJobText(connection), 'latin1')).filter((job) => job.length > 0),
    getQueryCount: () => connections.reduce((total, connection) => total + connection.queryCount, 0),
    getOpenConnectionCount: () => sockets.size,

    /** The transport of `createFakeTcpSocket`. It takes no address, so it can reach only this server. */
    openTransport({ onOpen, onData, onClose }) {
      if (mode === 'unreachable') return { close: () => onClose({ hasFailed: false }) };

      const socket = net.createConnection({ host: LOOPBACK_HOST, port }, onOpen);
      socket.on('data', onData);
      socket.on('error', () => socket.destroy());
      socket.on('close', (hasFailed) => onClose({ hasFailed }));
      return { write: (bytes, callback) => socket.write(bytes, callback), close: () => socket.destroySoon() };
    },

    async stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
      await once(server, 'close');
    },
  };
}
