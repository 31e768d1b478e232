// Without a `storeId`, a source covers every store that the user manages.
import buildPath from '../../utils/buildPath';

const PAGE_SIZE = 30;
// Without `from`, GET /runs returns only a store's runs of today.
const EARLIEST_DATE = '1970-01-01';

function buildSource(pathname, storeId, parameters) {
  return { path: buildPath(pathname, { store: storeId, ...parameters }) };
}

export function getDashboardSource(storeId) {
  return { ...buildSource('/dashboard', storeId), isDocument: true };
}

export function getComparisonSource(storeId, dayCount) {
  return { ...buildSource('/comparison', storeId, { days: dayCount }), isDocument: true };
}

/** `status` is open or resolved. */
export function getAlertsSource(storeId, status) {
  return { ...buildSource('/alerts', storeId, { status, limit: PAGE_SIZE }), isPaged: true };
}

/** The store's runs of today, with yesterday's overnight runs. */
export function getCurrentRunsSource(storeId) {
  return buildSource('/runs', storeId);
}

export function getRunDetailSource(runId) {
  return { path: `/runs/${runId}`, isDocument: true };
}

/**
 * Runs with their answers, newest first. `filter` holds query parameters of `GET /runs`. With `dayCount`, its dates are
 * the last days, and the key leaves them out so that the cached list outlasts midnight.
 */
export function getHistorySource(storeId, filter, dayCount) {
  const { from = EARLIEST_DATE, to, ...otherFilters } = filter;
  // Today counts a run that has not opened as pending, so that filter shows it too.
  const exclude = filter.status === 'pending' ? null : 'upcoming';
  const parameters = { from, to, ...otherFilters, include: 'answers', exclude, limit: PAGE_SIZE };
  const key = dayCount && buildPath('history', { storeId, dayCount, ...otherFilters });
  return { ...buildSource('/runs', storeId, parameters), key, isPaged: true, readLimit: 2 * PAGE_SIZE };
}

export function getReadingsSource({ storeId, equipmentId, templateId, taskDefId }, period) {
  const subject = equipmentId ? { equipment: equipmentId } : { template: templateId, task: taskDefId };
  return buildSource('/readings', storeId, { ...subject, ...period });
}

export function getRunTemplatesSource(storeId) {
  return buildSource('/run-templates', storeId);
}

export function getScoresSource(storeId, templateId, period) {
  return buildSource('/scores', storeId, { template: templateId, ...period });
}
