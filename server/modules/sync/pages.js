import { filterWorkingSetIds, listChangedIds, listWorkingSetIds } from './queries.js';

const MAX_PAGE_CHANGES = 2000;
// A page ends with the batch that exceeds this many characters of JSON, about 50 KB after compression.
const MAX_PAGE_LENGTH = 500_000;
// Parsing and serializing a batch blocks every other request.
const LOAD_BATCH_SIZE = 100;

/** Returns a change for each of `ids`. Its `record` is null unless the id is in the working set. */
async function loadChanges(client, section, download, ids) {
  const { recordType, member } = section;
  const visibleIds = download.since ? await filterWorkingSetIds(client, section, download.until.date, ids) : ids;
  const records = visibleIds.length > 0 ? await recordType.loadRecords(client, visibleIds, member) : [];
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return ids.map((id) => ({ type: recordType.type, id, record: recordsById.get(id) ?? null }));
}

/**
 * Reads the next page of `download` from `sections`, each of which has its `index` among all of the caller's.
 * `serializedChanges` has the JSON of each change. `nextPosition` is where the following page starts, or null after the
 * last one.
 */
export async function readPage(client, sections, download) {
  const { since, until, position } = download;
  const listIds = since ? listChangedIds : listWorkingSetIds;
  const serializedChanges = [];
  let jsonLength = 0;

  for (const section of sections.filter(({ index }) => index >= position.sectionIndex)) {
    const afterId = section.index === position.sectionIndex ? position.afterId : null;
    const ids = await listIds(client, section, until.date, {
      since,
      afterId,
      limit: MAX_PAGE_CHANGES - serializedChanges.length,
    });

    for (let offset = 0; offset < ids.length; offset += LOAD_BATCH_SIZE) {
      const batch = await loadChanges(client, section, download, ids.slice(offset, offset + LOAD_BATCH_SIZE));
      for (const change of batch) {
        const json = JSON.stringify(change);
        serializedChanges.push(json);
        jsonLength += json.length;
      }
      if (serializedChanges.length === MAX_PAGE_CHANGES || jsonLength > MAX_PAGE_LENGTH) {
        return { serializedChanges, nextPosition: { sectionIndex: section.index, afterId: batch.at(-1).id } };
      }
    }
  }
  return { serializedChanges, nextPosition: null };
}
