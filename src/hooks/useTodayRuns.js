import { canStartUnscheduled, isAssignedTo } from '@prumo/domain/checklists';
import { useSelector } from 'react-redux';
import { selectRunPlan } from '../state/checklists/selectors';
import { selectUser } from '../state/scope/selectors';
import useActiveStore from './useActiveStore';
import useNow from './useNow';
import useStoreRuns from './useStoreRuns';

/** Returns the user's runs for today in the active store, and the templates that they can start without a schedule. */
export default function useTodayRuns() {
  const store = useActiveStore();
  const now = useNow();
  const member = { userId: useSelector(selectUser).id, role: store.role };
  const { templates } = useSelector((state) => selectRunPlan(state, store.id));
  return {
    now,
    runs: useStoreRuns(store.id, now).filter((run) => isAssignedTo(run, member)),
    unscheduledTemplates: templates.filter((template) => canStartUnscheduled(template, store.role)),
  };
}
