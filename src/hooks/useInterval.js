import { useEffect, useEffectEvent } from 'react';
import useAdapters from './useAdapters';

/** Calls `callback` every `intervalMs` on the clock adapter. A null `intervalMs` pauses it. */
export default function useInterval(callback, intervalMs) {
  const { clock } = useAdapters();
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    if (!intervalMs) return undefined;
    let timer = clock.setTimeout(function handleTimeout() {
      timer = clock.setTimeout(handleTimeout, intervalMs);
      runCallback();
    }, intervalMs);
    return () => clock.clearTimeout(timer);
  }, [clock, intervalMs]);
}
