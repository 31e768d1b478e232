import { BadRequestError } from './errors.js';

const MAX_REPORTED_ISSUES = 20;

/** Returns `value` parsed with `schema`, or throws 400 with each problem's path under `rootName`. */
export function parseInput(schema, value, rootName) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => ({ path: [rootName, ...issue.path].join('.'), message: issue.message }));
  const message = issues.map((issue) => `${issue.path}: ${issue.message}`).join('; ');
  throw new BadRequestError('invalid_input', message, { issues });
}

/** Replaces `request.body` with its parsed value. */
export function validateBody(schema) {
  return (request, response, next) => {
    request.body = parseInput(schema, request.body ?? {}, 'body');
    next();
  };
}

/** Sets `request.validQuery`, because `request.query` is read-only in Express 5. */
export function validateQuery(schema) {
  return (request, response, next) => {
    request.validQuery = parseInput(schema, request.query, 'query');
    next();
  };
}
