import { getAssigneeKey, hasOwnAssignee, parseAssigneeKey } from '@prumo/domain/checklists';
import { useTranslation } from 'react-i18next';
import AssigneeField from '../AssigneeField';

/** Sets the assignee of a routine's `schedule`, and says when it is the store's own. `onChange` gets the schedule. */
export default function StoreAssigneeField({ routine, schedule, onChange }) {
  const { t } = useTranslation();
  const routineValue = t(`schedules.roles.${routine.assigneeRole}`);
  return (
    <AssigneeField
      storeIds={[schedule.storeId]}
      hint={
        hasOwnAssignee(schedule, routine)
          ? t('routines.ownValue', { value: routineValue })
          : t('routines.followsRoutine')
      }
      value={getAssigneeKey(schedule)}
      onChange={(assigneeKey) => onChange({ ...schedule, ...parseAssigneeKey(assigneeKey) })}
    />
  );
}
