// A thread's memory counts towards the server's, so nothing that runs here imports `@prumo/domain/imports`.
import { BadRequestError } from '../../../http/errors.js';
import { readWorkbook } from './readWorkbook.js';

/** Returns `{tables}` or `{rejection}`, because an error loses its class and fields between threads. */
export default async function tryReadWorkbook({ bytes, columns }) {
  try {
    return { tables: await readWorkbook(Buffer.from(bytes), columns) };
  } catch (error) {
    if (!(error instanceof BadRequestError)) throw error;
    return { rejection: { code: error.code, message: error.message, details: error.details } };
  }
}
