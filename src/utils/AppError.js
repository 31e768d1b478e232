/** An expected failure. The user sees the translation of `errors.<code>`, interpolated with `details`. */
export default class AppError extends Error {
  /** `status` is the HTTP status when the API answered, otherwise null. */
  constructor(code, message, { status = null, details = {} } = {}) {
    super(message);
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

/** Returns the fields of `error` that Redux and SQLite can hold. */
export function serializeError(error) {
  return error instanceof AppError
    ? { code: error.code, status: error.status, details: error.details }
    : { code: 'unexpected', status: null, details: {} };
}

/** Sends `error` to the crash reporter unless it is an expected failure. */
export function reportUnexpectedError({ crashReporter }, error) {
  if (!(error instanceof AppError)) crashReporter.recordError(error);
}
