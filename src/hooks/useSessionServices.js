import { useDeviceSelector } from './useDevice';
import useRuntime from './useRuntime';

/** Returns the active account's `services`, for the few components that need an image address rather than state. */
export default function useSessionServices() {
  const { sessions } = useRuntime();
  return useDeviceSelector((state) => sessions.get(state.activeUserId)?.services);
}
