import { addRunStatus, listTodayRuns } from '@prumo/domain/checklists';
import { buildRunDetails } from '@prumo/domain/monitoring';
import { shallowEqual, useSelector } from 'react-redux';
import { selectRunPlan, selectStoreRuns } from '../state/checklists/selectors';
import { selectStore } from '../state/scope/selectors';

/** Returns the runs that the user can see in `storeId` at `now`, by due time, each with its details and status. */
export default function useStoreRuns(storeId, now) {
  const store = useSelector((state) => selectStore(state, storeId));
  const storedRuns = useSelector((state) => selectStoreRuns(state, storeId), shallowEqual);
  const plan = useSelector((state) => selectRunPlan(state, storeId));
  if (!store) return [];

  return listTodayRuns({ storedRuns, plan, store, now })
    .map((run) => (storedRuns.includes(run) ? run : buildRunDetails(run, [], [], store)))
    .map((run) => addRunStatus(run, now));
}
