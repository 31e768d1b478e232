// Parsing is synchronous, and a file's structure decides how long it takes, so it runs on a worker thread.
import { BadRequestError } from '../../../http/errors.js';
import { createWorkerRunner, WorkerTimeoutError } from '../../../workers/createWorkerRunner.js';

const runParser = createWorkerRunner(new URL('./parseWorker.js', import.meta.url), { timeoutMs: 20_000 });

/** Returns the result of `parseDocument` with `xmlBytes`, or throws 400. */
export async function parseInWorker(xmlBytes) {
  try {
    const { document, rejection } = await runParser(xmlBytes);
    if (rejection) throw new BadRequestError(rejection.code, rejection.message, rejection.details);
    return { ...document, xmlBytes };
  } catch (error) {
    throw error instanceof WorkerTimeoutError ? new BadRequestError('invoice_xml_too_complex', error.message) : error;
  }
}
