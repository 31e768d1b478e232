import {
  DuplicateRowError,
  ForeignRowError,
  InvalidCursorError,
  RowNotFoundError,
  StaleVersionError,
} from '../database/errors.js';
import { isConnectionFailure } from '../database/pool.js';
import { discardBody } from './discardBody.js';
import { HttpError, PayloadTooLargeError, UnavailableError } from './errors.js';

// Connection failure, transaction rollback, insufficient resources and operator intervention.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)\w{3}$/;

const RESPONSES_BY_ERROR_CLASS = new Map([
  [InvalidCursorError, { status: 400, code: 'invalid_input' }],
  [ForeignRowError, { status: 403, code: 'forbidden' }],
  [RowNotFoundError, { status: 404, code: 'not_found' }],
  [DuplicateRowError, { status: 409, code: 'duplicate' }],
  [StaleVersionError, { status: 409, code: 'stale_edit' }],
]);

function isTransientError(error) {
  const isSystemFailure = Boolean(error.syscall) || error.code === 'ERR_WORKER_INIT_FAILED';
  return isSystemFailure || TRANSIENT_SQLSTATE.test(error.code) || isConnectionFailure(error);
}

function toHttpError(error) {
  if (error instanceof HttpError) return error;
  const mapped = RESPONSES_BY_ERROR_CLASS.get(error.constructor);
  if (mapped) return new HttpError(mapped.status, mapped.code, error.message, error.details);
  if (error.type === 'entity.too.large') return new PayloadTooLargeError(error.limit);
  if (error.status >= 400 && error.status < 500) return new HttpError(error.status, 'invalid_input', error.message);
  if (isTransientError(error)) return new UnavailableError('The database or media storage is unavailable');
  return new HttpError(500, 'internal_error', 'Internal server error');
}

export function createErrorHandler(logger) {
  return function sendErrorResponse(error, request, response, next) {
    if (response.headersSent) return next(error);

    const { status, code, message, details } = toHttpError(error);
    if (error instanceof UnavailableError) {
      logger.warn({ method: request.method, path: request.path }, message);
    } else if (status >= 500) {
      // Only the stack is logged: a pg error's `detail` can hold the values of a row.
      logger.error({ method: request.method, path: request.path, stack: error.stack }, 'Request failed');
    }
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    discardBody(request);
    response.status(status).json({ error: { code, message, details } });
  };
}
