import { BadRequestError } from '../../../http/errors.js';
import { parseSpreadsheet } from './parseSpreadsheet.js';
import { writeWorkbook } from './writeWorkbook.js';

const TASKS = { parseSpreadsheet, writeWorkbook };

/** Returns `{result}` or `{rejection}`, because an error loses its class and fields between threads. */
export default async function tryRunTask({ taskName, input }) {
  try {
    return { result: await TASKS[taskName](input) };
  } catch (error) {
    if (!(error instanceof BadRequestError)) throw error;
    return { rejection: { code: error.code, message: error.message, details: error.details } };
  }
}
