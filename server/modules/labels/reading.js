import { normalizeText } from '@prumo/domain/input';
import { SEARCH_DAY_COUNT } from '@prumo/domain/labels';
import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { idSchema, instantSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor, parseIdPage } from '../../database/pagination.js';
import { NotFoundError } from '../../http/errors.js';
import { getBacklogEndDate } from './backlog.js';
import { countLabelsByProduct, findLabels, listMatchingLabels, listOpenLabels, listRecentLabels } from './queries.js';

const USAGE_WINDOW_MS = 30 * DAY_MS;

const parseLabelPage = ({ cursor, limit }) => ({ cursorValues: parseCursor(cursor, [instantSchema, idSchema]), limit });
const buildRecentPage = (labels, { limit }) => buildPage(labels, limit, (label) => [label.preparedAt, label.id]);

export async function readLabel(client, labelId) {
  const [label] = await findLabels(client, [labelId]);
  if (!label) throw new NotFoundError(`labels has no row with id ${labelId}`);
  return label;
}

export async function listLabels({ pool, clock }, query) {
  const page = parseLabelPage(query);
  if (!query.status) return buildRecentPage(await listRecentLabels(pool, query.store, page), page);

  const endDate = query.status === 'backlog' ? getBacklogEndDate(clock.now()) : null;
  const labels = await listOpenLabels(pool, query.store, { endDate, ...page });
  return buildPage(labels, page.limit, (label) => [label.expiresAt, label.id]);
}

export async function searchLabels({ pool, clock }, storeIds, query) {
  const page = parseLabelPage(query);
  const words = normalizeText(query.text).split(' ');
  const minClosedAt = query.status === 'open' ? null : addMilliseconds(clock.now(), -SEARCH_DAY_COUNT * DAY_MS);
  return buildRecentPage(await listMatchingLabels(pool, storeIds, { words, minClosedAt, ...page }), page);
}

export async function listLabelUsage({ pool, clock }, query) {
  const page = parseIdPage(query);
  const minPreparedAt = addMilliseconds(clock.now(), -USAGE_WINDOW_MS);
  return buildPage(await countLabelsByProduct(pool, query.store, { minPreparedAt, ...page }), page.limit);
}
