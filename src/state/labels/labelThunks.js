// A container is `{label, copyNumber}`. Its `copyNumber` is null when the scanned code has none.
import {
  applyProduct,
  chooseOpenCopies,
  createLabelSchema,
  findDraftProblem,
  listRelabelHandlings,
  resolveDraft,
} from '@prumo/domain/labels';
import AppError from '../../utils/AppError';
import { refetchList } from '../lists/thunks';
import { selectStoreProductsById, selectUnsentProductIds } from '../products/selectors';
import { enqueueOperations } from '../queue/thunks';
import { syncRecords } from '../sync/thunks';
import { buildDraftsChange } from './draftThunks';
import { buildLabelOperation, buildOutcomeOperation, buildUndoOperation, getUndoSubjectId } from './labelOperations';
import { selectDrafts, selectLabel } from './selectors';
import { getBacklogLabelsSource, getBacklogSource } from './sources';

const REFRESH_TIMEOUT_MS = 1500;

export const identifyLabel = ({ id, storeId, productName }) => ({ labelId: id, storeId, productName });

/** A copy can be closed again only after the server has reopened it. */
function listUndoSubjectIds(label) {
  return label.outcomes.filter((outcome) => outcome.undoneAt).map((outcome) => getUndoSubjectId(outcome.id));
}

/** Downloads what other devices did to the labels, but waits for at most REFRESH_TIMEOUT_MS. */
export function refreshLabels() {
  return async (dispatch, getState, { adapters: { clock } }) => {
    let timer;
    const timeout = new Promise((resolve) => (timer = clock.setTimeout(resolve, REFRESH_TIMEOUT_MS)));
    await Promise.race([dispatch(syncRecords()), timeout]);
    clock.clearTimeout(timer);
  };
}

/** Returns the drafts of `store` with their products' current values, or throws an AppError that names an outdated one. */
export function requirePrintableDrafts(store) {
  return (dispatch, getState, { correctedClock }) => {
    const now = correctedClock.now();
    return selectDrafts(getState(), store.id).map((draft) => {
      const product = selectStoreProductsById(getState(), store.id).get(draft.productId);
      const problem = findDraftProblem(draft, product, now, store.timezone);
      const details = { name: draft.productName, problem };
      if (problem) throw new AppError('draft_outdated', `Draft ${draft.id} has the problem ${problem}`, { details });
      return applyProduct(draft, product);
    });
  };
}

function recordLabels(store, drafts, { dependencyIds = [], localChanges }) {
  return async (dispatch, getState, { adapters, correctedClock }) => {
    const now = correctedClock.now();
    const operations = drafts.map((draft) => {
      const ids = { id: adapters.crypto.createUuid(), storeId: store.id };
      const fields = createLabelSchema.parse({ ...resolveDraft(draft, now, store.timezone), ...ids, printed: false });
      const productIds = selectUnsentProductIds(getState(), [draft]);
      return buildLabelOperation({
        ...identifyLabel(fields),
        fields,
        dependencyIds: [...dependencyIds, ...productIds],
      });
    });
    await dispatch(enqueueOperations(operations, { localChanges }));
    return operations.map(({ payload }) => selectLabel(getState(), payload.labelId));
  };
}

/** Records the drafts of `store` as unprinted labels, and returns those. */
export function recordDrafts(store) {
  return (dispatch) => {
    const drafts = dispatch(requirePrintableDrafts(store));
    return dispatch(recordLabels(store, drafts, { localChanges: [buildDraftsChange(store.id, [])] }));
  };
}

/** Closes `container`, and returns in a list the unprinted label that `draft` gives in its place. */
export function relabelContainer(store, container, draft) {
  return (dispatch, getState, { correctedClock }) => {
    const source = selectLabel(getState(), container.label.id) ?? container.label;
    const handlings = listRelabelHandlings(source, correctedClock.now().toISOString());
    if (!handlings.includes(draft.handling) || chooseOpenCopies(source, container).length === 0) {
      throw new AppError('relabel_forbidden', `The container of label ${source.id} cannot be ${draft.handling}`);
    }
    const linkedDraft = { ...draft, sourceLabelId: source.id, sourceCopyNumber: container.copyNumber };
    return dispatch(recordLabels(store, [linkedDraft], { dependencyIds: [source.id, ...listUndoSubjectIds(source)] }));
  };
}

/**
 * Marks the open ones of `containers` with `outcome`, `used` or `discarded`, and returns the ids of the outcomes.
 * A discarded container also has `reason`, and can have `quantity` and `unit`.
 */
export function markContainers(containers, outcome) {
  return async (dispatch, getState, { adapters }) => {
    const operations = containers.flatMap(({ label: shownLabel, ...container }) => {
      const syncedLabel = selectLabel(getState(), shownLabel.id);
      const label = syncedLabel ?? shownLabel;
      if (chooseOpenCopies(label, container).length === 0) return [];
      return buildOutcomeOperation({
        ...identifyLabel(label),
        fields: { ...container, id: adapters.crypto.createUuid(), outcome, copyCount: 1 },
        dependencyIds: listUndoSubjectIds(label),
        fetchedLabel: syncedLabel ? null : label,
      });
    });
    await dispatch(enqueueOperations(operations));
    return operations.map(({ payload }) => payload.fields.id);
  };
}

export function undoLabelOutcome(label, outcomeId) {
  return enqueueOperations([buildUndoOperation({ ...identifyLabel(label), outcomeId, dependencyIds: [outcomeId] })]);
}

/** Clears the whole backlog of `storeId`, which takes a connection and can take several requests. */
export function clearBacklog(storeId) {
  return async (dispatch, getState, { api }) => {
    try {
      let backlog;
      do backlog = await api.sendJson('POST', '/labels/backlog/clear', { storeId });
      while (backlog.containerCount > 0);
    } finally {
      const sources = [getBacklogSource(storeId), getBacklogLabelsSource(storeId)];
      await Promise.all(sources.map((source) => dispatch(refetchList(source))));
    }
  };
}
