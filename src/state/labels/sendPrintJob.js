import { encodeStatusQuery, parseStatusReply } from '@prumo/domain/labels';
import AppError from '../../utils/AppError';
import openPrinterConnection from './openPrinterConnection';

const CONNECT_TIMEOUT_MS = 5000;
const CONNECT_RETRY_DELAY_MS = 250;
const STATUS_TIMEOUT_MS = 3000;
// A printer with a small buffer reads a job only as fast as it prints.
const BASE_JOB_TIMEOUT_MS = 5000;
const JOB_TIMEOUT_PER_COPY_MS = 1000;

// On Android two pending connects block every socket, so all accounts on a device share one job queue.
const lastJobsByAdapters = new WeakMap();

export const isPrinterError = (error) => error instanceof AppError && error.code.startsWith('printer_');
/** Tells whether the printer received any of the job before the printer `error`. */
export const isInterruption = (error) =>
  ['printer_interrupted', 'printer_paper_ended', 'printer_unconfirmed'].includes(error.code);

const createPrinterError = ({ host, port }, code, problem) => new AppError(code, `Printer ${host}:${port} ${problem}`);

/** A printer that is serving another device rejects connections, so this retries until CONNECT_TIMEOUT_MS has passed. */
async function connectToPrinter(adapters, printer) {
  const { clock } = adapters;
  const startedAt = clock.now();
  const getRemainingMs = () => CONNECT_TIMEOUT_MS - Math.abs(clock.now() - startedAt);
  while (true) {
    const connection = openPrinterConnection(adapters, printer, CONNECT_TIMEOUT_MS);
    if (await connection.waitForConnect(getRemainingMs())) return connection;
    connection.destroySocket();
    if (getRemainingMs() <= CONNECT_RETRY_DELAY_MS) {
      throw createPrinterError(printer, 'printer_unreachable', 'did not accept a connection');
    }
    await new Promise((resolve) => clock.setTimeout(resolve, CONNECT_RETRY_DELAY_MS));
  }
}

async function runJob(connection, printer, { bytes, copyCount }) {
  const createError = (code, problem) => createPrinterError(printer, code, problem);
  const jobTimeoutMs = BASE_JOB_TIMEOUT_MS + copyCount * JOB_TIMEOUT_PER_COPY_MS;
  const statusQuery = printer.answersStatus === false ? null : encodeStatusQuery(printer);
  const queryStatus = (timeoutMs) =>
    connection.sendQuery(statusQuery, (replyBytes) => parseStatusReply(printer, replyBytes), timeoutMs);

  const status = statusQuery && (await queryStatus(STATUS_TIMEOUT_MS));
  if (status && status !== 'ready') throw createError(`printer_${status}`, `reported status ${status}`);
  // A Zebra that is open or out of paper does not reply at all.
  const isReplyMissing = statusQuery && printer.answersStatus && !status;
  if (isReplyMissing || connection.isClosed()) throw createError('printer_not_ready', 'did not stay ready for a job');

  const isWritten = await connection.writeBytes(bytes, jobTimeoutMs);
  // Jobs are not acknowledged, but a reply to a query that follows the job proves that the printer read all of it.
  const finalStatus = isWritten && status && (await queryStatus(jobTimeoutMs));
  if (finalStatus === 'paper_out') throw createError('printer_paper_ended', 'ran out of paper during a job');
  const isDelivered = isWritten && (status ? finalStatus === 'ready' : await connection.endSocket(jobTimeoutMs));
  if (!isDelivered) throw createError('printer_interrupted', `stopped during a job of ${bytes.length} bytes`);
  return { hasAnsweredStatus: Boolean(status) };
}

async function connectAndRunJob(adapters, printer, job) {
  const connection = await connectToPrinter(adapters, printer);
  try {
    return await runJob(connection, printer, job);
  } finally {
    connection.destroySocket();
  }
}

/**
 * Sends `job`, `{bytes, copyCount}`, over a connection of its own once earlier jobs have ended.
 * It never sends `bytes` twice, and rejects with an AppError.
 */
export default function sendPrintJob(adapters, printer, job) {
  const startJob = () => connectAndRunJob(adapters, printer, job);
  const result = (lastJobsByAdapters.get(adapters) ?? Promise.resolve()).then(startJob, startJob);
  lastJobsByAdapters.set(adapters, result);
  return result;
}
