import isDeepEqual from 'fast-deep-equal';
import { deleteLists } from '../../database/listQueries';
import { deleteOperations } from '../../database/operationQueries';
import { deleteServerRecords, readCheckpoint, writeChanges, writeCheckpoint } from '../../database/recordQueries';
import { copySentOperations } from '../../database/sentOperationQueries';
import { reportUnexpectedError, serializeError } from '../../utils/AppError';
import buildPath from '../../utils/buildPath';
import deleteCachedFiles from '../device/deleteCachedFiles';
import { selectAcknowledgedIds, selectOperations } from '../queue/selectors';
import { showStoredOperations } from '../queue/thunks';
import { selectProfile, selectRecentStoreIds } from '../scope/selectors';
import { keepOnlyStoreActive } from '../scope/thunks';
import buildDeviceReport from './buildDeviceReport';
import {
  deleteEvidenceOutsideScope,
  deleteExpiredEvidence,
  fetchIntactUntil,
  filterOwnEvidence,
  hasDatabaseChanged,
  requeueEvidence,
} from './recovery';
import { computeStoreFilter, isAccessReduced } from './scopeChanges';
import {
  checkpointLoaded,
  pageReceived,
  selectCheckpoint,
  selectPages,
  selectSyncedDatabaseId,
  syncCommitted,
  syncFailed,
} from './slice';

export function loadCheckpoint() {
  return async (dispatch, getState, { database }) => {
    dispatch(checkpointLoaded(await database.runTransaction(readCheckpoint)));
  };
}

/** Selects the profile of the unfinished download, or else the stored one. */
function selectLatestProfile(state) {
  const changes = selectPages(state).flatMap((page) => page.changes.find(({ type }) => type === 'profile') ?? []);
  return changes.at(-1)?.record ?? selectProfile(state);
}

const selectStoreFilter = (state) => computeStoreFilter(selectLatestProfile(state), selectRecentStoreIds(state));

function fetchNextPage() {
  return async (dispatch, getState, services) => {
    const { api, correctedClock } = services;
    const { cursor } = selectPages(getState()).at(-1) ?? selectCheckpoint(getState()) ?? {};
    const request = {
      sentAt: correctedClock.now().toISOString(),
      storeFilter: selectStoreFilter(getState()),
      acknowledgedIds: selectAcknowledgedIds(getState()),
    };
    const report = buildDeviceReport(getState(), services);
    const response = await api.get(buildPath('/sync', { cursor, stores: request.storeFilter?.join(','), ...report }));
    // Immer skips a frozen object, and would otherwise visit every field of every record to freeze it.
    const page = Object.freeze({ ...request, ...response });
    dispatch(pageReceived(page));
    return page;
  };
}

/** Stores the downloaded pages and takes the operations whose results they hold off the queue, in one transaction. */
function commitPages() {
  return async (dispatch, getState, services) => {
    const { adapters, api, correctedClock, database, definitionsByType, userId } = services;
    const state = getState();
    const pages = selectPages(state);
    // A download holds every write that was acknowledged before its first request, and possibly no later one.
    const { isReset, sentAt, acknowledgedIds: operationIds } = pages[0];
    const { cursor, storeFilter, databaseId } = pages.at(-1);
    const checkpoint = { cursor, storeFilter, databaseId, syncedAt: sentAt };
    const isDatabaseChanged = hasDatabaseChanged(selectSyncedDatabaseId(state), databaseId);
    const intactUntil = isDatabaseChanged ? await fetchIntactUntil(api, selectSyncedDatabaseId(state)) : null;
    const profile = selectLatestProfile(state);
    const hasLostAccess = isAccessReduced(selectProfile(state), profile);
    const syncedIds = new Set(operationIds);
    const evidence = filterOwnEvidence(selectOperations(state), userId).filter(({ id }) => syncedIds.has(id));

    const requeuedOperations = await database.runTransaction(async (connection) => {
      if (isReset) await deleteServerRecords(connection);
      for (const page of pages) await writeChanges(connection, 'records', page.changes);
      await writeCheckpoint(connection, checkpoint);
      await copySentOperations(connection, evidence, sentAt);
      await deleteOperations(connection, operationIds);
      const now = correctedClock.now().toISOString();
      const operations = isDatabaseChanged ? await requeueEvidence(connection, intactUntil, now) : [];
      await deleteExpiredEvidence(connection, sentAt);
      // A full download follows each change of scope, also one that happened while the user was signed out.
      if (isReset) await deleteEvidenceOutsideScope(connection, profile, definitionsByType);
      // Any cached list can hold data of a lost store, such as the history of all stores.
      if (hasLostAccess) await deleteLists(connection);
      return operations;
    });
    const changes = pages.flatMap((page) => page.changes);
    dispatch(syncCommitted({ checkpoint, isReset, changes, operationIds, hasLostAccess }));
    if (isDatabaseChanged) {
      dispatch(showStoredOperations(requeuedOperations));
      services.onDatabaseChanged();
    }
    if (hasLostAccess) await deleteCachedFiles(adapters);
  };
}

function downloadChanges() {
  return async (dispatch, getState) => {
    const isResumed = selectPages(getState()).length > 0;
    let page;
    do {
      page = await dispatch(fetchNextPage());
    } while (page.hasMore || !isDeepEqual(page.storeFilter, selectStoreFilter(getState())));
    await dispatch(commitPages());
    await dispatch(keepOnlyStoreActive());
    // A download is only as current as its first page.
    if (isResumed) await dispatch(downloadChanges());
  };
}

/** Brings the records up to date with a download that starts after this call. A failure becomes `selectSyncError`. */
export function syncRecords() {
  return (dispatch, getState, { adapters, singleFlight }) =>
    singleFlight.joinNextTask('sync', () =>
      dispatch(downloadChanges()).catch((error) => {
        reportUnexpectedError(adapters, error);
        dispatch(syncFailed(serializeError(error)));
      }),
    );
}

/** Sends a write that needs a connection, downloads its result, and returns its response. */
export function sendOnlineWrite(method, path, body) {
  return async (dispatch, getState, { api }) => {
    const response = await api.sendJson(method, path, body);
    await dispatch(syncRecords());
    return response;
  };
}
