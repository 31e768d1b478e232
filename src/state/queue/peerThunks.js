// On a shared device, an account sees the other accounts' operations whose results the server would show to it.
import { selectMemberships } from '../scope/selectors';
import { haveSameEffect, isApplied, selectPeerOperations, selectUnsentOperations } from './selectors';
import { peerOperationsChanged } from './slice';
import { acknowledgeOperations } from './thunks';

function filterVisibleOperations(state, operations) {
  return operations.filter(({ definition, payload, summary }) => {
    const member = selectMemberships(state).find(({ storeIds }) => storeIds.includes(summary.storeId));
    return member && definition.isVisibleTo(payload, member);
  });
}

export function refreshPeerOperations() {
  return (dispatch, getState, { listPeerStores }) => {
    const unsentOperations = listPeerStores().flatMap((peerStore) => selectUnsentOperations(peerStore.getState()));
    const operations = filterVisibleOperations(getState(), unsentOperations.filter(isApplied));
    if (!haveSameEffect(operations, selectPeerOperations(getState()))) dispatch(peerOperationsChanged(operations));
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
