import { findDuplicateSchedule, previewScheduleChanges } from '@prumo/domain/checklists';
import { getWeekday } from '@prumo/domain/time';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useActiveStore from '../../../hooks/useActiveStore';
import useFeedback from '../../../hooks/useFeedback';
import useFormatters from '../../../hooks/useFormatters';
import useNow from '../../../hooks/useNow';
import { selectPlannedSchedules } from '../../../state/checklists/planningSelectors';
import { selectTemplates } from '../../../state/checklists/selectors';
import { selectRecords } from '../../../state/records/selectors';
import { selectSyncedStores } from '../../../state/scope/selectors';

/**
 * Words what saving a form would do in the synced stores. `listChanges({stores, schedules, now})` returns the schedules
 * that it would create, change or delete. `confirmValidity` tells whether it can be saved, and otherwise shows why not.
 */
export default function useSchedulePreview(listChanges) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { showToast } = useFeedback();
  const { companyId } = useActiveStore();
  const now = useNow();
  const stores = useSelector(selectSyncedStores).filter((store) => store.companyId === companyId);
  const schedules = useSelector((state) => selectPlannedSchedules(state, companyId));
  const templates = useSelector((state) => selectTemplates(state, companyId));
  const runs = useSelector((state) => selectRecords(state, 'run'));

  const findStore = (schedule) => stores.find(({ id }) => id === schedule.storeId);
  const changes = listChanges({ stores, schedules, now })
    .filter(findStore)
    .map((schedule) => ({ ...schedule, savedAt: now }));
  const { firstRun, todayEffects } = previewScheduleChanges(changes, stores, runs);

  function describeProblem() {
    const isTemplateDeleted = ({ active, deletedAt, templateId }) =>
      active && !deletedAt && !templates.some(({ id }) => id === templateId);
    if (changes.some(isTemplateDeleted)) return t('errors.template_deleted');
    const duplicate = findDuplicateSchedule(changes, schedules);
    return (
      duplicate &&
      t('schedules.duplicate', { store: findStore(duplicate).name, start: duplicate.startTime, due: duplicate.dueTime })
    );
  }

  function describeFirstRun({ date, startTime, isToday }) {
    if (isToday) return t('schedules.firstRunToday', { time: startTime });
    const weekday = t(`schedules.firstRunWeekdays.${getWeekday(date)}`);
    return t('schedules.firstRun', { weekday, date: formatDate(date), time: startTime });
  }

  const problemText = describeProblem();
  return {
    problemText,
    firstRunText: firstRun && !problemText ? describeFirstRun(firstRun) : null,
    todayTexts: todayEffects.map((effect) => t(`schedules.todayEffects.${effect}`)),
    confirmValidity() {
      if (problemText) showToast(problemText, 'warning');
      return !problemText;
    },
  };
}
