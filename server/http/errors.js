/** An error with an HTTP response. The app translates `code`; `message` is for developers. */
export class HttpError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export class BadRequestError extends HttpError {
  constructor(code, message, details) {
    super(400, code, message, details);
  }
}

export class UnauthorizedError extends HttpError {
  constructor(code, message, details) {
    super(401, code, message, details);
  }
}

export class ForbiddenError extends HttpError {
  constructor(message) {
    super(403, 'forbidden', message);
  }
}

/** The user works in the store, but the run or corrective action is someone else's. */
export class NotAssignedError extends ForbiddenError {}

export class NotFoundError extends HttpError {
  constructor(message) {
    super(404, 'not_found', message);
  }
}

export class ConflictError extends HttpError {
  constructor(code, message, details) {
    super(409, code, message, details);
  }
}

export class PayloadTooLargeError extends HttpError {
  constructor(limitBytes) {
    super(413, 'too_large', `The content exceeds the limit of ${limitBytes} bytes`, { limitBytes });
  }
}

/** No code was e-mailed, and the earlier ones are still valid. */
export class CodeLimitError extends HttpError {
  constructor(codeCount, details) {
    super(429, 'code_limit_reached', `${codeCount} codes were already requested for this address`, details);
  }
}

export class RateLimitError extends HttpError {
  constructor(retryAfterSeconds) {
    super(429, 'rate_limited', `Too many attempts; retry in ${retryAfterSeconds} s`, { retryAfterSeconds });
  }
}

/** The device keeps a queued write and retries it. */
export class UnavailableError extends HttpError {
  constructor(message, code = 'unavailable') {
    super(503, code, message);
  }
}
