import { IMPORT_COLUMNS } from '@prumo/domain/imports';
import { BadRequestError } from '../../../http/errors.js';
import { readCsv } from './readCsv.js';

/** Returns `{table}` or `{rejection}`, because an error loses its class and fields between threads. */
export default function tryReadCsv({ bytes, kind }) {
  try {
    return { table: readCsv(Buffer.from(bytes), IMPORT_COLUMNS[kind]) };
  } catch (error) {
    if (!(error instanceof BadRequestError)) throw error;
    return { rejection: { code: error.code, message: error.message, details: error.details } };
  }
}
