import { findRepetition, WEEKDAYS } from '@prumo/domain/checklists';

/** Builds the wording of routines and schedules that their screens and the conflict display share. */
export default function createPlanningFormatters(t) {
  function formatRecurrence({ weekdays, monthDay, monthInterval }) {
    if (monthDay) return t('routines.monthlySummary', { day: monthDay, count: monthInterval });
    if (weekdays.length === WEEKDAYS.length) return t('schedules.everyDay');
    return weekdays.map((weekday) => t(`calendar.shortWeekdays.${weekday}`)).join(', ');
  }

  const formatWindow = ({ startTime, dueTime }) => t('evidence.window', { start: startTime, due: dueTime });

  function formatWindows(windows) {
    const repetition = findRepetition(windows);
    return repetition ? t('routines.repetitionSummary', repetition) : windows.map(formatWindow).join(', ');
  }

  return { formatRecurrence, formatWindow, formatWindows };
}
