import { useEffect, useState } from 'react';
import useAdapters from './useAdapters';

/** Tells whether `durationMs` has passed since the component mounted. */
export default function useHasElapsed(durationMs) {
  const { clock } = useAdapters();
  const [hasElapsed, setHasElapsed] = useState(durationMs === 0);
  useEffect(() => {
    if (hasElapsed) return undefined;
    const timer = clock.setTimeout(() => setHasElapsed(true), durationMs);
    return () => clock.clearTimeout(timer);
  }, [clock, durationMs, hasElapsed]);
  return hasElapsed;
}
