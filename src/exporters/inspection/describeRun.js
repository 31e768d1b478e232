import { getFinishTiming } from '@prumo/domain/checklists';
import { pickFields } from '@prumo/domain/collections';
import { getTemperatureColumn, listRunEntries } from '@prumo/domain/monitoring';

const SCORE_FIELDS = ['scorePercent', 'conformingCount', 'scoredCount', 'sectionScores'];

const TIMING_KEYS = { late: 'inspection.doneLate', early: 'evidence.finishedEarly' };

function describeResolution(alert, run, { formatDateTime, formatResolver }) {
  return `${alert.resolutionNote} (${formatResolver(alert)} · ${formatDateTime(alert.resolvedAt, run.timezone)})`;
}

function describeAnswer(answer, run, formatters) {
  const { task, alert } = answer;
  return {
    value: answer.value,
    valueText: formatters.formatAnswerValue(task, answer),
    author: formatters.formatPersonName(answer.byUserName),
    answeredAt: answer.answeredAt,
    receivedAt: answer.receivedAt,
    location: formatters.formatAnswerLocation(answer),
    note: answer.note,
    photoKey: answer.photoKey,
    isFlagged: answer.flags.length > 0,
    hasAlert: Boolean(alert),
    actionId: alert && (alert.correctiveActionId ?? alert.id),
    resolvedAt: alert?.resolvedAt,
    resolution: alert?.resolvedAt && describeResolution(alert, run, formatters),
  };
}

/**
 * Reduces a run with its answers to what the PDF and the CSV print, so that a long period fits in a device's memory.
 * `rows` has one element per entry of `listRunEntries`.
 */
export default function describeRun(run, { t, formatters }) {
  const { date, timezone, name, status, finishedAt } = run;
  const timing = getFinishTiming(run);
  return {
    date,
    timezone,
    name,
    status,
    finishedAt,
    timing,
    annotations: formatters.listRunAnnotations(run),
    statusText: t(TIMING_KEYS[timing] ?? `runStatus.${status}`),
    templateId: run.templateId,
    score: typeof run.scorePercent === 'number' ? pickFields(run, SCORE_FIELDS) : null,
    person: formatters.formatRunPerson(run),
    window: formatters.formatRunWindow(run),
    progress: t('evidence.answeredCount', { answeredCount: run.answeredCount, taskCount: run.taskCount }),
    rows: listRunEntries(run).map((entry) => ({
      taskTitle: entry.task.title,
      unit: entry.task.unit,
      min: entry.task.min,
      max: entry.task.max,
      column: getTemperatureColumn(entry.task),
      isConflicting: entry.kind === 'conflicting',
      isReplaced: entry.kind === 'replaced',
      annotations: formatters.listEntryAnnotations(entry).join(', '),
      ...(entry.answer && describeAnswer(entry.answer, run, formatters)),
    })),
  };
}
