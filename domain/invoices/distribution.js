// SEFAZ's polling rules. SEFAZ numbers a CNPJ's documents with a sequence, the NSU. A cursor is
// `{lastNsu, missingRanges}`: every document up to `lastNsu` is stored, except those in `missingRanges`.
// A response is `{statusCode, lastNsu, maxNsu}`, where `statusCode` is SEFAZ's cStat and an omitted NSU is null.
import { DAY_MS, MINUTE_MS } from '../time/index.js';

/** SEFAZ blocks a CNPJ that polls again within an hour. The extra minute covers clock differences. */
export const IMPORT_INTERVAL_MS = 61 * MINUTE_MS;
export const AWARENESS_DEADLINE_MS = 10 * DAY_MS;

const NO_DOCUMENTS = 137;
const DOCUMENTS_FOUND = 138;
const BLOCKED = 656;
const DOCUMENT_EXPIRED = 632;
// Above the maximum NSU, cancelled, denied.
const DOCUMENT_UNAVAILABLE_CODES = [589, 653, 654];
// Registered (135, 136), already registered (573, 655), or never possible (575, 596, 650).
const FINAL_AWARENESS_CODES = [135, 136, 573, 655, 575, 596, 650];
const PROBLEMS_BY_STATUS_CODE = {
  108: 'unavailable',
  109: 'unavailable',
  280: 'certificate_rejected',
  281: 'certificate_rejected',
  593: 'certificate_rejected',
  [BLOCKED]: 'blocked',
};

function getImportProblem(statusCode) {
  if (statusCode === NO_DOCUMENTS || statusCode === DOCUMENTS_FOUND) return null;
  return PROBLEMS_BY_STATUS_CODE[statusCode] ?? 'rejected';
}

/** Returns `{cursor, problem, hasMore}` after the response to a request for the documents after `cursor.lastNsu`. */
export function applyBatchResponse(cursor, { statusCode, lastNsu, maxNsu }) {
  const problem = getImportProblem(statusCode);
  const isAhead = lastNsu !== null && lastNsu > cursor.lastNsu;

  if (isAhead && statusCode === BLOCKED) {
    // Another consumer advanced the shared sequence, and SEFAZ now accepts only that consumer's NSU.
    const missingRanges = [...cursor.missingRanges, { firstNsu: cursor.lastNsu + 1, lastNsu }];
    return { cursor: { lastNsu, missingRanges }, problem, hasMore: false };
  }
  if (problem || !isAhead) return { cursor, problem, hasMore: false };
  return { cursor: { ...cursor, lastNsu }, problem, hasMore: statusCode === DOCUMENTS_FOUND && lastNsu < maxNsu };
}

/** Returns the newest missing NSU, whose invoice is the most likely to be unpaid, or null. */
export function getNextMissingNsu({ missingRanges }) {
  return missingRanges[missingRanges.length - 1]?.lastNsu ?? null;
}

/** Returns `{cursor, problem}` after the response to a request for the document `getNextMissingNsu(cursor)`. */
export function applyRecoveryResponse(cursor, { statusCode }) {
  // SEFAZ keeps documents for 90 days, and every other missing NSU is older than this one.
  if (statusCode === DOCUMENT_EXPIRED) return { cursor: { ...cursor, missingRanges: [] }, problem: null };

  const problem = DOCUMENT_UNAVAILABLE_CODES.includes(statusCode) ? null : getImportProblem(statusCode);
  if (problem) return { cursor, problem };

  const recoveredNsu = getNextMissingNsu(cursor);
  const missingRanges = cursor.missingRanges
    .map((range) => (range.lastNsu === recoveredNsu ? { ...range, lastNsu: recoveredNsu - 1 } : range))
    .filter((range) => range.firstNsu <= range.lastNsu);
  return { cursor: { ...cursor, missingRanges }, problem };
}

export function countMissingDocuments({ missingRanges }) {
  return missingRanges.reduce((count, range) => count + range.lastNsu - range.firstNsu + 1, 0);
}

/** Tells whether sending the awareness event again cannot change the result `statusCode`. */
export function isAwarenessFinal(statusCode) {
  return FINAL_AWARENESS_CODES.includes(statusCode);
}
