import { useSelector } from 'react-redux';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectQueuedScheduleIds } from '../../../state/checklists/planningThunks';
import { getSchedulesSource } from '../../../state/checklists/sources';
import { selectRecords } from '../../../state/lists/slice';

/** Tells whether an active schedule uses `template`, counting this phone's unsent changes in the active store. */
export default function useIsTemplateScheduled(template) {
  const store = useActiveStore();
  const schedules = useSelector((state) => selectRecords(state, getSchedulesSource(store.id)));
  // While schedule changes are unsent, the server's isScheduled may be outdated.
  const hasUnsentSchedules = useSelector((state) => selectQueuedScheduleIds(state).length > 0);
  return (
    (template.isScheduled && !hasUnsentSchedules) ||
    schedules.some(({ active, templateId }) => active && templateId === template.id)
  );
}
