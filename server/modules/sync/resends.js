// After a restore, devices resend their evidence in any order, so a write can arrive before one that it builds on.
import { DAY_MS } from '@prumo/domain/time';
import { RowNotFoundError } from '../../database/errors.js';
import { NotAssignedError, NotFoundError, UnavailableError } from '../../http/errors.js';

// Every shift has used its device by then.
const MAX_WAIT_MS = DAY_MS;
// No device resends a membership or a product, so any other 403 is final.
const MISSING_WRITE_ERRORS = [NotFoundError, RowNotFoundError, NotAssignedError];

/** Tells whether `request` is resent after a restore, and so recently that other devices' writes can still arrive. */
export function canAwaitResends(request) {
  const { clock } = request.app.locals.dependencies;
  return clock.now() - Date.parse(request.get('X-Resent-At')) < MAX_WAIT_MS;
}

export const createAwaitingError = (message) => new UnavailableError(message, 'awaiting_resend');

/** An error middleware that turns a rejection which another resent write can end into a 503, so that it is retried. */
export function deferEarlyResend(error, request, response, next) {
  const isWriteMissing =
    error.code === 'run_incomplete' || MISSING_WRITE_ERRORS.some((ErrorClass) => error instanceof ErrorClass);
  next(isWriteMissing && canAwaitResends(request) ? createAwaitingError(error.message) : error);
}
