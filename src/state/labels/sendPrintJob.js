import { encodeStatusQuery, parseStatusReply } from '@prumo/domain/labels';
import AppError from '../../utils/AppError';
import openPrinterConnection from './openPrinterConnection';

const STATUS_TIMEOUT_MS = 3000;
// A printer with a small buffer reads a job only as fast as it prints.
const BASE_JOB_TIMEOUT_MS = 5000;
const JOB_TIMEOUT_PER_COPY_MS = 1000;

// On Android two pending connects block every socket, so all accounts on a phone share one job queue.
const lastJobsByAdapters = new WeakMap();

export const isPrinterError = (error) => error instanceof AppError && error.code.startsWith('printer_');

async function runJob(connection, printer, { bytes, copyCount }) {
  const createError = (code, problem) => new AppError(code, `Printer ${printer.host}:${printer.port} ${problem}`);
  const jobTimeoutMs = BASE_JOB_TIMEOUT_MS + copyCount * JOB_TIMEOUT_PER_COPY_MS;
  const statusQuery = printer.answersStatus === false ? null : encodeStatusQuery(printer);
  const queryStatus = (timeoutMs) =>
    connection.sendQuery(statusQuery, (replyBytes) => parseStatusReply(printer, replyBytes), timeoutMs);

  if (!(await connection.waitForConnect())) throw createError('printer_unreachable', 'did not accept a connection');

  const status = statusQuery && (await queryStatus(STATUS_TIMEOUT_MS));
  if (status && status !== 'ready') throw createError(`printer_${status}`, `reported status ${status}`);
  // A Zebra that is open or out of paper does not reply at all.
  const isReplyMissing = statusQuery && printer.answersStatus && !status;
  if (isReplyMissing || connection.isClosed()) throw createError('printer_not_ready', 'did not stay ready for a job');

  const isWritten = await connection.writeBytes(bytes, jobTimeoutMs);
  // Jobs are not acknowledged, but a reply to a query that follows the job proves that the printer read all of it.
  const isDelivered =
    isWritten && (status ? (await queryStatus(jobTimeoutMs)) === 'ready' : await connection.endSocket(jobTimeoutMs));
  if (!isDelivered) throw createError('printer_interrupted', `stopped during a job of ${bytes.length} bytes`);
  return { hasAnsweredStatus: Boolean(status) };
}

async function connectAndRunJob(adapters, printer, job) {
  const connection = openPrinterConnection(adapters, printer);
  try {
    return await runJob(connection, printer, job);
  } finally {
    connection.destroySocket();
  }
}

/**
 * Sends `job`, `{bytes, copyCount}`, over a connection of its own once earlier jobs have ended. It never retries.
 * Rejects with an AppError; only the code `printer_interrupted` means that any of `bytes` were sent.
 */
export default function sendPrintJob(adapters, printer, job) {
  const startJob = () => connectAndRunJob(adapters, printer, job);
  const result = (lastJobsByAdapters.get(adapters) ?? Promise.resolve()).then(startJob, startJob);
  lastJobsByAdapters.set(adapters, result);
  return result;
}
