import { useRef, useState } from 'react';
import { reportUnexpectedError } from '../utils/AppError';
import useAdapters from './useAdapters';
import useFeedback from './useFeedback';
import useFormatters from './useFormatters';

/** Returns `[runAction, isRunning]`. `runAction` ignores calls while `action` runs, and shows its error as a toast. */
export default function useAsyncAction(action) {
  const adapters = useAdapters();
  const { showToast } = useFeedback();
  const { formatError } = useFormatters();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before React renders the new state.
  const isRunningRef = useRef(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      const result = action(...parameters);
      if (result?.then) {
        setIsRunning(true);
        await result;
      }
    } catch (error) {
      reportUnexpectedError(adapters, error);
      // SignedOutBanners already reports an expired session.
      if (error.code !== 'unauthorized') showToast(formatError(error), 'error');
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
