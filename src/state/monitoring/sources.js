// A `scope` is `{storeId, companyId}`: one store, or the company's stores in scope when `storeId` is null.
import { SECOND_MS } from '@prumo/domain/time';
import buildPath from '../../utils/buildPath';
import { getScopeParameters } from '../finance/sources';

/** The `useList` options of a screen that follows the kitchen live. */
export const LIVE_POLLING = { pollIntervalMs: 30 * SECOND_MS };

const PAGE_SIZE = 30;
// Without `from`, GET /runs returns only a store's runs of today.
const EARLIEST_DATE = '1970-01-01';

function buildScopedSource(pathname, scope, parameters) {
  return { path: buildPath(pathname, { ...getScopeParameters(scope), ...parameters }), storeId: scope.storeId };
}

export function getDashboardSource(scope) {
  return { ...buildScopedSource('/dashboard', scope), isDocument: true };
}

export function getComparisonSource(scope, dayCount) {
  return { ...buildScopedSource('/comparison', scope, { days: dayCount }), isDocument: true };
}

/** `status` is open or resolved. */
export function getAlertsSource(scope, status) {
  return { ...buildScopedSource('/alerts', scope, { status, limit: PAGE_SIZE }), isPaged: true };
}

/** The store's runs of today, with yesterday's overnight runs. */
export function getCurrentRunsSource(storeId) {
  return buildScopedSource('/runs', { storeId });
}

export function getRunDetailSource(runId) {
  return { path: `/runs/${runId}`, isDocument: true };
}

/** Runs with their answers, newest first. `filter` holds query parameters of `GET /runs`. */
export function getHistorySource(scope, filter) {
  const parameters = { from: EARLIEST_DATE, ...filter, include: 'answers', limit: PAGE_SIZE };
  return { ...buildScopedSource('/runs', scope, parameters), isPaged: true };
}

export function getReadingsSource({ storeId, templateId, taskDefId }, period) {
  return buildScopedSource('/readings', { storeId }, { template: templateId, task: taskDefId, ...period });
}
