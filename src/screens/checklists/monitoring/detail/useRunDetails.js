import { addRunStatus } from '@prumo/domain/checklists';
import { useSelector } from 'react-redux';
import useList, { LIVE_POLLING } from '../../../../hooks/useList';
import useNow from '../../../../hooks/useNow';
import useStoreRuns from '../../../../hooks/useStoreRuns';
import useSyncedList from '../../../../hooks/useSyncedList';
import { selectRun } from '../../../../state/checklists/selectors';
import { getRunDetailSource } from '../../../../state/monitoring/sources';

/**
 * Returns `{run, list}` from the working set, or else from the API. With `storeId`, the run can also be one that the
 * device has derived and the server has not delivered yet.
 */
export default function useRunDetails({ runId, storeId }) {
  const now = useNow();
  const storedRun = useSelector((state) => selectRun(state, runId));
  const derivedRun = useStoreRuns(storeId, now).find((run) => run.id === runId);
  const run = storedRun ? addRunStatus(storedRun, now) : derivedRun;
  const syncedList = useSyncedList([]);
  const cachedList = useList(run ? null : getRunDetailSource(runId), LIVE_POLLING);
  return run ? { run, list: syncedList } : { run: cachedList.document, list: cachedList };
}
