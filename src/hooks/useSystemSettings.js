import { useEffect, useEffectEvent, useRef } from 'react';
import useAdapters from './useAdapters';

/** Returns a function that opens the app's system settings. `onReturn` is called when the user comes back from them. */
export default function useSystemSettings(onReturn) {
  const { system, appState } = useAdapters();
  const isInSettingsRef = useRef(false);

  const handleForegroundChange = useEffectEvent((isForeground) => {
    if (!isForeground || !isInSettingsRef.current) return;
    isInSettingsRef.current = false;
    onReturn();
  });
  useEffect(() => appState.subscribe((isForeground) => handleForegroundChange(isForeground)), [appState]);

  return function openSettings() {
    isInSettingsRef.current = true;
    return system.openSettings();
  };
}
