import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
// A failed test can leave a handler blocked.
const DRAIN_TIMEOUT_MS = 5000;

/**
 * Returns a function that waits until the handler of each request to `httpServer` has responded.
 * `httpServer.close()` waits only for connections, and a handler goes on querying after its client disconnects.
 */
export function trackPendingRequests(httpServer) {
  const responses = new Set();
  httpServer.on('request', (request, response) => {
    responses.add(response);
    response.on('finish', () => responses.delete(response));
  });

  return async function waitForPendingRequests() {
    const timeoutSignal = AbortSignal.timeout(DRAIN_TIMEOUT_MS);
    while (!timeoutSignal.aborted && [...responses].some((response) => !response.headersSent)) {
      await sleep(POLL_INTERVAL_MS);
    }
  };
}
