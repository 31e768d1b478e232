const OFFSET_TOLERANCE_MS = 1000;

/** Builds the app's clock: the device's time plus the last measured offset from the server's. */
export default function createCorrectedClock(deviceClock, { getOffsetMs, setOffsetMs }) {
  return {
    getOffsetMs,
    now: () => new Date(deviceClock.now().getTime() + getOffsetMs()),

    /** Adjusts the offset so that `serverTime` falls between the request's `sentAt` and now. */
    recordServerTime(serverTime, sentAt) {
      const maxOffsetMs = Date.parse(serverTime) - sentAt.getTime();
      const minOffsetMs = Date.parse(serverTime) - deviceClock.now().getTime();
      const offsetMs = getOffsetMs();
      if (offsetMs < minOffsetMs - OFFSET_TOLERANCE_MS || offsetMs > maxOffsetMs + OFFSET_TOLERANCE_MS) {
        setOffsetMs(Math.round((minOffsetMs + maxOffsetMs) / 2));
      }
    },
  };
}
