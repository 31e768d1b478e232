import { syncRequested } from './connection/slice';
import { selectOperations } from './queue/selectors';
import getRuntime from './runtime';

const SYNC_TIMEOUT_MS = 25_000;
// Between the steps of a sync no request is in flight, so a session is idle only after this long without a change.
const IDLE_INTERVAL_MS = 1000;

function hasRequestInFlight({ reduxStore, services }) {
  const isSending = selectOperations(reduxStore.getState()).some(({ status }) => status === 'sending');
  return isSending || !services.singleFlight.isIdle();
}

async function syncSession(session, clock, deadlineMs) {
  const { dispatch, getState } = session.reduxStore;
  dispatch(syncRequested());
  while (clock.now().getTime() < deadlineMs) {
    const previousState = getState();
    await new Promise((resolve) => clock.setTimeout(resolve, IDLE_INTERVAL_MS));
    if (getState() === previousState && !hasRequestInFlight(session)) return;
  }
}

/** Uploads and refreshes for every account until all are idle or SYNC_TIMEOUT_MS ends, then updates notifications. */
export default async function runBackgroundSync(adapters) {
  const deadlineMs = adapters.clock.now().getTime() + SYNC_TIMEOUT_MS;
  const runtime = getRuntime(adapters);
  await runtime.start();
  await Promise.all([...runtime.sessions.values()].map((session) => syncSession(session, adapters.clock, deadlineMs)));
  await runtime.notifier.flushChanges();
}
