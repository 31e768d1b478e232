import { createEmitter } from './emitter.js';
import { createFakePermission } from './permission.js';

/** Praça da Sé, São Paulo. */
export const DEFAULT_POSITION = { lat: -23.5503, lng: -46.6339, accuracyM: 12, isMocked: false };
const FIX_INTERVAL_MS = 1000;

export function createFakeLocation(clock) {
  const permission = createFakePermission();
  const positionChanges = createEmitter();
  let position = DEFAULT_POSITION;
  let watcherCount = 0;

  async function watchPosition(listener) {
    if (!permission.isGranted()) throw new Error('Not authorized to use location services');

    const emitFix = () => position && listener({ timestampMs: clock.now().getTime(), ...position });
    let timer = clock.setTimeout(function handleTimeout() {
      timer = clock.setTimeout(handleTimeout, FIX_INTERVAL_MS);
      emitFix();
    }, 0);
    const unsubscribe = positionChanges.subscribe(emitFix);
    watcherCount += 1;

    return () => {
      watcherCount -= 1;
      clock.clearTimeout(timer);
      unsubscribe();
    };
  }

  return {
    ...permission,
    watchPosition,
    getWatcherCount: () => watcherCount,
    /** Overrides fields of the reported position. With null, no fix ever arrives. */
    setPosition(fields) {
      position = fields && { ...DEFAULT_POSITION, ...fields };
      positionChanges.emit();
    },
  };
}
