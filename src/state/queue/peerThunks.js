// On a shared device, an account sees the other accounts' operations whose results the server would show to it.
import isDeepEqual from 'fast-deep-equal';
import { selectMemberships } from '../scope/selectors';
import {
  haveSameEffect,
  isApplied,
  selectAwaitedOperations,
  selectPeerOperations,
  selectUnsentOperations,
} from './selectors';
import { peerOperationsChanged } from './slice';
import { acknowledgeOperations } from './thunks';

function filterVisibleOperations(state, operations) {
  return operations.filter(({ definition, payload, summary }) => {
    const member = selectMemberships(state).find(({ storeIds }) => storeIds.includes(summary.storeId));
    return member && definition.isVisibleTo(payload, member);
  });
}

/** These need not be visible: an account that has just signed in knows no membership until its first sync. */
function listAwaitedOperations(state, signedInOperations, signedOutOperations) {
  if (signedInOperations.length + signedOutOperations.length === 0) return [];
  const awaitedIds = new Set(selectUnsentOperations(state).flatMap(({ peerOperationIds }) => peerOperationIds));
  const describeAwaited = (operations, isSignedOut) =>
    operations.filter(({ id }) => awaitedIds.has(id)).map(({ id, userName }) => ({ id, userName, isSignedOut }));
  return [...describeAwaited(signedInOperations, false), ...describeAwaited(signedOutOperations, true)];
}

export function refreshPeerOperations() {
  return (dispatch, getState, { listPeerStores, listSignedOutOperations }) => {
    const state = getState();
    const signedInOperations = listPeerStores()
      .flatMap((peerStore) => selectUnsentOperations(peerStore.getState()))
      .filter(isApplied);
    const peerOperations = filterVisibleOperations(state, signedInOperations);
    const awaitedOperations = listAwaitedOperations(
      state,
      signedInOperations,
      listSignedOutOperations().filter(isApplied),
    );
    const isUnchanged =
      haveSameEffect(peerOperations, selectPeerOperations(state)) &&
      isDeepEqual(awaitedOperations, selectAwaitedOperations(state));
    if (!isUnchanged) dispatch(peerOperationsChanged({ peerOperations, awaitedOperations }));
  };
}

export function notifyPeers() {
  return (dispatch, getState, { listPeerStores }) =>
    listPeerStores().forEach((peerStore) => peerStore.dispatch(refreshPeerOperations()));
}

/** Gives each peer its own acknowledged copy of `operations`, so that it shows their results until its next sync. */
export function shareAcknowledgement(operations) {
  return async (dispatch, getState, { listPeerStores }) => {
    for (const peerStore of listPeerStores()) {
      const visibleOperations = filterVisibleOperations(peerStore.getState(), operations);
      if (visibleOperations.length > 0) await peerStore.dispatch(acknowledgeOperations(visibleOperations));
    }
  };
}
