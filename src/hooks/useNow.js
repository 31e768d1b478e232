import { useReducer } from 'react';
import { useDeviceSelector } from './useDevice';
import useInterval from './useInterval';
import useIsVisible from './useIsVisible';
import useRuntime from './useRuntime';

/** Returns the corrected time as an ISO instant, and renders again every `intervalMs` while the screen is visible. */
export default function useNow(intervalMs = 15_000) {
  const { correctedClock } = useRuntime();
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  // A new offset changes the corrected time, so subscribe to it.
  useDeviceSelector((state) => state.clockOffsetMs);
  useInterval(forceRender, useIsVisible() ? intervalMs : null);
  return correctedClock.now().toISOString();
}
