import { MAX_IMPORT_ROW_COUNT } from '@prumo/domain/imports/tables';
import { BadRequestError } from '../../../http/errors.js';

export function createRowLimitError() {
  const limit = MAX_IMPORT_ROW_COUNT;
  return new BadRequestError('import_too_many_rows', `The file has more than ${limit} rows`, { limit });
}

export function createComplexityError(message) {
  return new BadRequestError('import_too_complex', message);
}
