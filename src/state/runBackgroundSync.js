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

/** All must be idle in the same interval, because one account's upload can start when another's ends. */
async function waitUntilIdle(sessions, clock, deadlineMs) {
  while (clock.now().getTime() < deadlineMs) {
    const previousStates = sessions.map(({ reduxStore }) => reduxStore.getState());
    await new Promise((resolve) => clock.setTimeout(resolve, IDLE_INTERVAL_MS));
    const isIdle = (session, index) =>
      session.reduxStore.getState() === previousStates[index] && !hasRequestInFlight(session);
    if (sessions.every(isIdle)) return;
  }
}

/** Uploads and refreshes for every account until all are idle or SYNC_TIMEOUT_MS ends, then updates notifications. */
export default async function runBackgroundSync(adapters) {
  const deadlineMs = adapters.clock.now().getTime() + SYNC_TIMEOUT_MS;
  const runtime = getRuntime(adapters);
  await runtime.start();
  const sessions = [...runtime.sessions.values()];
  sessions.forEach(({ reduxStore }) => reduxStore.dispatch(syncRequested()));
  if (sessions.length > 0) await waitUntilIdle(sessions, adapters.clock, deadlineMs);
  await runtime.notifier.flushChanges();
}
