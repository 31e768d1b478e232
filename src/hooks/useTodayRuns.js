import { canStartUnscheduled, isAssignedTo, isFallbackAssignee } from '@prumo/domain/checklists';
import { listStoreMembers } from '@prumo/domain/members';
import { useSelector } from 'react-redux';
import { selectRunPlan } from '../state/checklists/selectors';
import { selectMembers } from '../state/members/selectors';
import { selectUser } from '../state/scope/selectors';
import useActiveStore from './useActiveStore';
import useNow from './useNow';
import useStoreRuns from './useStoreRuns';

/**
 * Returns the user's runs for today in the active store, and the templates that they can start without a schedule.
 * A run that is theirs because nobody in the store has its role has `isRoleVacant`.
 */
export default function useTodayRuns() {
  const store = useActiveStore();
  const now = useNow();
  const member = { userId: useSelector(selectUser).id, role: store.role };
  const { templates } = useSelector((state) => selectRunPlan(state, store.id));
  const members = useSelector((state) => selectMembers(state, store.companyId));
  const storeMembers = listStoreMembers(members, store.id);
  return {
    now,
    runs: useStoreRuns(store.id, now)
      .map((run) => ({ ...run, isRoleVacant: isFallbackAssignee(run, member, storeMembers) }))
      .filter((run) => run.isRoleVacant || isAssignedTo(run, member)),
    unscheduledTemplates: templates.filter((template) => canStartUnscheduled(template, store.role)),
  };
}
