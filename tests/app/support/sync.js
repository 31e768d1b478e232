import { waitFor } from '@testing-library/react-native';
import { selectFailedOperations, selectUnsentOperations } from '../../../src/state/queue/selectors';
import { syncRecords } from '../../../src/state/sync/thunks';

/** Waits until `session` has nothing unsent, and then downloads the server's current state. */
export async function waitUntilSynced({ reduxStore }) {
  const describeOperation = ({ type, status, error }) => ({ type, status, error });
  await waitFor(() => expect(selectUnsentOperations(reduxStore.getState()).map(describeOperation)).toEqual([]));
  await reduxStore.dispatch(syncRecords());
}

/** Waits until the rejected operations of `session` have `expectedCodes`, and returns them. */
export function waitForRejections({ reduxStore }, expectedCodes) {
  return waitFor(() => {
    const operations = selectFailedOperations(reduxStore.getState());
    expect(operations.map(({ error }) => error.code)).toEqual(expectedCodes);
    return operations;
  });
}

/** Waits until an upload of `session` has failed and waits for its retry. */
export function waitForRetryDelay({ reduxStore }) {
  const listStatuses = () => selectUnsentOperations(reduxStore.getState()).map(({ status }) => status);
  return waitFor(() => expect(listStatuses()).toContain('delayed'));
}
