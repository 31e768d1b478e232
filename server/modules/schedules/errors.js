import { ConflictError } from '../../http/errors.js';

export function createDuplicateError({ id, storeId, startTime, dueTime }) {
  const message = `Schedule ${id} already has this template, store and window`;
  return new ConflictError('duplicate_schedule', message, { scheduleId: id, storeId, startTime, dueTime });
}
