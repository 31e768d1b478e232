import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

const runSerially = pLimit(1);

/**
 * Reads and drops what remains of the body of a rejected request, since a client may read no response until it has sent
 * all of it. Node would read every such body at full speed. Here they share one chunk per turn of the event loop.
 */
export function discardBody(request) {
  request.on('data', async () => {
    request.pause();
    await runSerially(setImmediate);
    request.resume();
  });
  request.resume();
}
