// A draft is the text in one field of a count. It is saved on each keystroke, and becomes a count line when the user
// pauses or leaves the field. Text that is not a quantity stays a draft.
import { groupBy } from '@prumo/domain/collections';
import { computeCountedAt, findQuantityIssue, getCountKey, parseCountedQuantity } from '@prumo/domain/inventory';
import { createAction } from '@reduxjs/toolkit';
import { take } from 'redux-saga/effects';
import { readRecords } from '../../database/recordQueries';
import { putSafely } from '../effects';
import { selectRecord } from '../records/selectors';
import { recordsLoaded } from '../records/slice';
import { saveLocalChanges, saveLocalRecord } from '../records/thunks';
import { addCountLines } from './countOperations';
import { selectProductLines } from './selectors';

const DRAFT_TYPE = 'countDraft';

export const countEditorClosed = createAction('inventory/countEditorClosed');

const getDraftId = (week, productId) => `${getCountKey(week)}:${productId}`;
const isValidText = (text) => !findQuantityIssue(parseCountedQuantity(text));

export function selectDraftText(state, week, productId) {
  return selectRecord(state, DRAFT_TYPE, getDraftId(week, productId))?.text;
}

/** `week` is `{storeId, weekStart, weekLabel}`. */
export function saveDraftText(week, { id: productId, unit }, text) {
  return (dispatch, getState, { correctedClock }) => {
    const countedAt = computeCountedAt(
      correctedClock.now(),
      selectProductLines(getState(), getCountKey(week), productId),
    );
    return dispatch(
      saveLocalRecord(DRAFT_TYPE, { id: getDraftId(week, productId), week, productId, unit, text, countedAt }),
    );
  };
}

// Transactions run in order, so this includes a keystroke that has not reached Redux yet.
async function readDrafts(database) {
  const recordsByType = await database.runTransaction((connection) =>
    readRecords(connection, 'local_records', { types: [DRAFT_TYPE] }),
  );
  return [...(recordsByType[DRAFT_TYPE]?.values() ?? [])];
}

const toQuantity = ({ id, week, text, ...quantity }) => ({ ...quantity, qty: parseCountedQuantity(text) });

function selectHasLine(state, draft) {
  const { productId, countedAt, qty } = toQuantity(draft);
  return selectProductLines(state, getCountKey(draft.week), productId).some(
    (line) => line.countedAt === countedAt && line.qty === qty,
  );
}

/** Queues the quantity of a field that still has the focus. Its draft stays, because a keystroke can follow. */
export function shareDraft(week, productId) {
  return async (dispatch, getState) => {
    const draft = selectRecord(getState(), DRAFT_TYPE, getDraftId(week, productId));
    if (!draft || !isValidText(draft.text) || selectHasLine(getState(), draft)) return;
    await dispatch(addCountLines(draft.week, [toQuantity(draft)]));
  };
}

/** Replaces the valid drafts with count lines. Pass `productId` while the user can be typing in another field. */
export function commitDrafts({ productId } = {}) {
  return async (dispatch, getState, { database }) => {
    const drafts = (await readDrafts(database))
      .filter((draft) => productId === undefined || draft.productId === productId)
      .filter((draft) => isValidText(draft.text));
    for (const weekDrafts of groupBy(drafts, (draft) => getCountKey(draft.week)).values()) {
      const quantities = weekDrafts.filter((draft) => !selectHasLine(getState(), draft)).map(toQuantity);
      const localChanges = weekDrafts.map(({ id }) => ({ type: DRAFT_TYPE, id, record: null }));
      await dispatch(
        quantities.length > 0
          ? addCountLines(weekDrafts[0].week, quantities, { localChanges })
          : saveLocalChanges(localChanges),
      );
    }
  };
}

/** Commits the drafts whose field never lost the focus, because its screen or the app was closed. */
export function* runDraftCommits(services) {
  const isLoadComplete = (action) => recordsLoaded.match(action) && action.payload.isLoaded;
  while (true) {
    yield take([countEditorClosed.match, isLoadComplete]);
    yield putSafely(services, commitDrafts());
  }
}
