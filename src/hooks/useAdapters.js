import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** Returns the adapters that the entry point passed to `<App>`. */
export default function useAdapters() {
  return useContext(AdaptersContext);
}
