import { findRow } from '../database/rows.js';
import { ForbiddenError, HttpError, PayloadTooLargeError } from './errors.js';

// Connection failure, transaction rollback, insufficient resources and operator intervention.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)\w{3}$/;
// pg reports pool timeouts and dropped connections without a code.
const TRANSIENT_PG_MESSAGE = /timeout exceeded|Connection terminated|not queryable/;

function isTransientError(error) {
  return Boolean(error.syscall) || TRANSIENT_SQLSTATE.test(error.code) || TRANSIENT_PG_MESSAGE.test(error.message);
}

function toHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error.type === 'entity.too.large') return new PayloadTooLargeError(error.limit);
  if (error.status >= 400 && error.status < 500) return new HttpError(error.status, 'invalid_input', error.message);
  if (isTransientError(error)) return new HttpError(503, 'unavailable', 'The database or media storage is unavailable');
  return new HttpError(500, 'internal_error', 'Internal server error');
}

/**
 * A request that was authorized before its company's deletion can find any of its rows missing. Checking for that
 * after a failure spares every other request a lock on the company.
 */
async function detectDeletedCompany(error, request, response, next) {
  if (!request.user || toHttpError(error).status !== 500) return next(error);

  const { pool } = request.app.locals.dependencies;
  for (const { companyId } of request.member ? [request.member] : request.user.memberships) {
    if (!(await findRow(pool, 'companies', companyId))) throw new ForbiddenError(`Company ${companyId} is deleted`);
  }
  next(error);
}

export function createErrorHandler(logger) {
  function sendErrorResponse(error, request, response, next) {
    if (response.headersSent) return next(error);

    const { status, code, message, details } = toHttpError(error);
    if (status >= 500) {
      // Only the stack is logged: a pg error's `detail` can hold the values of a row.
      logger.error({ method: request.method, path: request.path, stack: error.stack }, 'Request failed');
    }
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    response.status(status).json({ error: { code, message, details } });
  }
  return [detectDeletedCompany, sendErrorResponse];
}
