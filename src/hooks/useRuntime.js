import getRuntime from '../state/runtime';
import useAdapters from './useAdapters';

export default function useRuntime() {
  return getRuntime(useAdapters());
}
