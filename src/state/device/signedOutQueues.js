// `signedOutQueues` holds the unsent operations of each account that has no session, by user id. Screens do not show
// their results, but the other accounts' operations that were built on them wait for them.
import createDatabase from '../../database/createDatabase';
import { readOperations } from '../../database/operationQueries';
import { definitionsByType } from '../features';
import { attachDefinition } from '../queue/defineOperation';
import { refreshPeerOperations } from '../queue/peerThunks';
import { selectUnsentOperations } from '../queue/selectors';

export function refreshQueues(sessions) {
  sessions.forEach(({ reduxStore }) => reduxStore.dispatch(refreshPeerOperations()));
}

/** Takes the account's session, if it has one, out of `sessions` and returns it. */
export function detachSession(userId) {
  return (dispatch, getState, { sessions, signedOutQueues }) => {
    const session = sessions.get(userId);
    if (session) signedOutQueues.set(userId, selectUnsentOperations(session.reduxStore.getState()));
    sessions.delete(userId);
    return session;
  };
}

export function loadSignedOutQueue(userId) {
  return async (dispatch, getState, { adapters, signedOutQueues }) => {
    const database = createDatabase(adapters, userId);
    const storedOperations = await database.runTransaction(readOperations).finally(database.close);
    const operations = storedOperations
      .filter(({ status }) => status !== 'acknowledged')
      .map((operation) => attachDefinition(definitionsByType, operation));
    signedOutQueues.set(userId, operations);
  };
}
