import { BadRequestError } from '../../../http/errors.js';

// A thread rarely runs both tasks, so each loads its own libraries.
const TASKS = {
  parseSpreadsheet: async (input) => (await import('./parseSpreadsheet.js')).parseSpreadsheet(input),
  writeWorkbook: async (input) => (await import('./writeWorkbook.js')).writeWorkbook(input),
};

/** Returns `{result}` or `{rejection}`, because an error loses its class and fields between threads. */
export default async function tryRunTask({ taskName, input }) {
  try {
    return { result: await TASKS[taskName](input) };
  } catch (error) {
    if (!(error instanceof BadRequestError)) throw error;
    return { rejection: { code: error.code, message: error.message, details: error.details } };
  }
}
