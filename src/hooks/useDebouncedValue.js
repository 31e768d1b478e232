import { useEffect, useState } from 'react';
import useAdapters from './useAdapters';

/** Returns `value` once it has stayed the same for `delayMs`. */
export default function useDebouncedValue(value, delayMs) {
  const { clock } = useAdapters();
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = clock.setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clock.clearTimeout(timer);
  }, [clock, delayMs, value]);

  return debouncedValue;
}
