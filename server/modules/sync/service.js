// A download takes a device from one checkpoint, `{snapshot, date}`, to the next, in one or more pages:
// `{since, until, position}`. Without `since` it is the whole working set. Later pages can hold records newer than
// `until`, which the next download sends again.
import { hash } from 'node:crypto';
import { addDays, getLocalDate } from '@prumo/domain/time';
import { runSnapshotTransaction } from '../../database/pool.js';
import { buildProfile } from '../accounts/profile.js';
import { decodeCursor, encodeCursor } from './cursor.js';
import { readPage } from './pages.js';
import { listChangedTypes, readDatabaseState, RESET_TYPE } from './queries.js';
import { RECORD_TYPES } from './recordTypes.js';

export const MAX_CURSOR_AGE_DAYS = 7;
const FIRST_POSITION = { sectionIndex: 0, afterId: null };

const hashJson = (value) => hash('sha256', JSON.stringify(value), 'base64url').slice(0, 16);

function getSectionStoreIds(recordType, member, storeFilter) {
  const storeIds = [...member.storeIds, ...(recordType.includesDeletedStores ? member.deletedStoreIds : [])];
  const filteredStoreIds = storeFilter ? storeIds.filter((id) => storeFilter.includes(id)) : storeIds;
  return { storeIds: recordType.ignoresStoreFilter ? storeIds : filteredStoreIds, filteredStoreIds };
}

/** Lists one section for each record type that the role of each membership admits. */
function listSections(memberships, storeFilter) {
  return memberships
    .flatMap((member) =>
      RECORD_TYPES.filter(({ roles }) => roles.includes(member.role)).map((recordType) => ({
        recordType,
        member,
        ...getSectionStoreIds(recordType, member, storeFilter),
      })),
    )
    .map((section, index) => ({ ...section, index }));
}

/** Returns a hash of everything that must be unchanged for a cursor to stay valid. */
function computeScopeHash(memberships, storeFilter, generation) {
  return hashJson([
    generation,
    RECORD_TYPES.map(({ type, roles }) => [type, roles]),
    memberships.map(({ id, role, storeIds, deletedStoreIds }) => [
      id,
      role,
      storeIds.toSorted(),
      deletedStoreIds.toSorted(),
    ]),
    storeFilter?.toSorted(),
  ]);
}

function isCursorValid(state, scopeHash, today) {
  if (state?.scopeHash !== scopeHash) return false;
  const { date } = state.download.since ?? state.download.until;
  return date <= today && date >= addDays(today, -MAX_CURSOR_AGE_DAYS);
}

/** Returns the download that continues `savedDownload`, or a full one, with the sections that it has to read. */
async function planDownload(client, allSections, savedDownload, checkpoint) {
  const fullDownload = { since: null, until: checkpoint, position: FIRST_POSITION };
  const reset = { isReset: true, download: fullDownload, sections: allSections };
  if (!savedDownload) return reset;

  const download = { ...fullDownload, ...savedDownload };
  if (!download.since) return { isReset: false, download, sections: allSections };

  const memberships = [...new Set(allSections.map((section) => section.member))];
  const changedTypes = await listChangedTypes(client, memberships, download.since.snapshot);
  if (changedTypes.some(({ type }) => type === RESET_TYPE)) return reset;

  // Records age out of the working set without a write, so a new date concerns every section.
  const hasChanges = ({ member, recordType }) =>
    download.since.date !== download.until.date ||
    changedTypes.some(({ companyId, type }) => companyId === member.companyId && type === recordType.type);
  return { isReset: false, download, sections: allSections.filter(hasChanges) };
}

export function isIncrementalCursor({ cipher }, cursor) {
  return Boolean(cursor && decodeCursor(cipher, cursor)?.download.since);
}

/** Returns the JSON of the next page of the changes to the working set of `user` since `cursor`. */
export function getChangesJson({ pool, clock, cipher }, user, { cursor, stores: storeFilter }) {
  return runSnapshotTransaction(pool, async (client) => {
    const { snapshot, databaseId, migrationCount } = await readDatabaseState(client);
    const checkpoint = { snapshot, date: getLocalDate(clock.now(), 'UTC') };
    const scopeHash = computeScopeHash(user.memberships, storeFilter, [databaseId, migrationCount]);
    const state = cursor ? decodeCursor(cipher, cursor) : null;
    const savedDownload = isCursorValid(state, scopeHash, checkpoint.date) ? state.download : null;

    const allSections = listSections(user.memberships, storeFilter);
    const { isReset, download, sections } = await planDownload(client, allSections, savedDownload, checkpoint);
    const { serializedChanges, nextPosition } = await readPage(client, sections, download);

    const profile = { id: user.id, ...buildProfile(user) };
    const profileHash = hashJson(profile);
    if (isReset || profileHash !== state.profileHash) {
      serializedChanges.unshift(JSON.stringify({ type: 'profile', id: user.id, record: profile }));
    }

    const nextDownload = nextPosition ? { ...download, position: nextPosition } : { since: download.until };
    const nextCursor = encodeCursor(cipher, { scopeHash, profileHash, download: nextDownload });
    const hasMore = nextPosition !== null;
    const fields = `"cursor":"${nextCursor}","hasMore":${hasMore},"isReset":${isReset},"databaseId":"${databaseId}"`;
    return `{${fields},"changes":[${serializedChanges}]}`;
  });
}
