import { MAX_EXPANDED_WORKBOOK_BYTES, MAX_IMPORT_ROW_COUNT } from '@prumo/domain/imports';
import { BadRequestError } from '../../../http/errors.js';

export function createRowLimitError() {
  const limit = MAX_IMPORT_ROW_COUNT;
  return new BadRequestError('import_too_many_rows', `The file has more than ${limit} rows`, { limit });
}

export function createWorkbookLimitError() {
  const message = `The workbook expands beyond ${MAX_EXPANDED_WORKBOOK_BYTES} bytes, or the parser's time or memory`;
  return new BadRequestError('import_too_complex', message);
}
