import { hasOwnAssignee, hasOwnTimes } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useActiveStore from '../../../../hooks/useActiveStore';
import useFormatters from '../../../../hooks/useFormatters';
import { selectMembers } from '../../../../state/members/selectors';
import createPlanningFormatters from '../../../../utils/createPlanningFormatters';

/** Returns the function that words who does one store's `schedules` and when, and tells which values are its own. */
export default function useStoreValues() {
  const { t } = useTranslation();
  const { formatPersonName } = useFormatters();
  const { companyId } = useActiveStore();
  const members = useSelector((state) => selectMembers(state, companyId));
  const formatAssignee = ({ assigneeId, assigneeRole }) =>
    assigneeId
      ? formatPersonName(members.find(({ userId }) => userId === assigneeId)?.name)
      : t(`schedules.roles.${assigneeRole}`);

  return (schedules, routine) => ({
    assigneeText: [...new Set(schedules.map(formatAssignee))].join(', '),
    timesText: createPlanningFormatters(t).formatWindows(schedules),
    isOwnAssignee: Boolean(routine) && schedules.some((schedule) => hasOwnAssignee(schedule, routine)),
    isOwnTimes: Boolean(routine) && schedules.some((schedule) => hasOwnTimes(schedule, routine)),
  });
}
