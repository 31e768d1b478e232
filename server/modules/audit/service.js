import { findNames, listAuditEvents } from './queries.js';

const ID_FIELDS = ['assigneeId', 'storeIds'];

function listReferencedIds({ details: { changes = [] } }) {
  return changes
    .filter(({ field }) => ID_FIELDS.includes(field))
    .flatMap(({ from, to }) => [from, to].flat())
    .filter(Boolean);
}

/** Lists a page of events, each with `namesById`: the current names of the people and stores in its changes. */
export async function listNamedEvents({ pool }, companyId, page) {
  const events = await listAuditEvents(pool, companyId, page);
  const rows = await findNames(pool, [...new Set(events.flatMap(listReferencedIds))]);
  const names = new Map(rows.map(({ id, name }) => [id, name]));
  return events.map((event) => ({
    ...event,
    namesById: Object.fromEntries(listReferencedIds(event).map((id) => [id, names.get(id)])),
  }));
}
