import { refreshRequested } from '../sync/slice';
import { onlineChanged, readEnded, selectConnection, serverRecovered } from './slice';

/** Call this as a request starts. It returns the function that handles the request's `{status, error}`. */
export default function observeRequest(method, onUnauthorized) {
  return (dispatch, getState) => {
    const initialEventCount = selectConnection(getState()).connectivityEventCount;

    // Only reads detect an outage, so an upload that fails for a reason of its own keeps its retry delay.
    function detectRecovery(status) {
      const hadFailed = selectConnection(getState()).hasLastReadFailed;
      const hasFailed = status === null || status === 503;
      dispatch(readEnded(hasFailed));
      if (hadFailed && !hasFailed) dispatch(serverRecovered());
    }

    return function handleResult({ status, error }) {
      // A request from before NetInfo's latest event says nothing about the current connection.
      const { connectivityEventCount, isOnline } = selectConnection(getState());
      const hasResponse = status !== null;
      if (connectivityEventCount === initialEventCount && hasResponse !== isOnline)
        dispatch(onlineChanged(hasResponse));
      if (method === 'GET') detectRecovery(status);
      // The response to a HEAD has no `error`, without which a 401 cannot be handled.
      if (status === 401 && error) onUnauthorized(error);
      if (status === 403) dispatch(refreshRequested());
    };
  };
}
