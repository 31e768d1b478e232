import buildMarkup from './buildMarkup';
import renderActions from './renderActions';
import renderScores from './renderScores';
import renderTable, { renderRow } from './renderTable';

const MISSED_COLUMN_WIDTHS = { date: 17, checklist: 30, window: 17, person: 20, answeredTasks: 16 };
const EXCUSED_COLUMN_WIDTHS = { date: 17, checklist: 30, window: 17, annotations: 36 };

function renderMissedRuns(runs, { t, formatters }) {
  const rows = runs.map((run) =>
    renderRow([formatters.formatDate(run.date), run.name, run.window, run.person, run.progress]),
  );
  return buildMarkup`<h2>${t('inspection.missed')}</h2>${renderTable({ widthsByColumn: MISSED_COLUMN_WIDTHS, rows }, t)}`;
}

function renderExcusedRuns(runs, { t, formatters }) {
  const rows = runs.map((run) =>
    renderRow([formatters.formatDate(run.date), run.name, run.window, run.annotations.join(' · ')]),
  );
  return buildMarkup`<h2>${t('inspection.excused')}</h2>${renderTable({ widthsByColumn: EXCUSED_COLUMN_WIDTHS, rows }, t)}`;
}

/** Renders the totals, the corrective actions, the missed and excused runs, and the audit scores. */
export default function renderSummary(report, localization) {
  const { runs } = report;
  const entries = runs.flatMap((run) => run.rows.map((row) => ({ run, row })));
  const alerts = entries.filter(({ row }) => row.hasAlert && !row.isReplaced);
  const missedRuns = runs.filter((run) => run.status === 'missed');
  const excusedRuns = runs.filter((run) => run.status === 'excused');
  const earlyCount = runs.filter((run) => run.timing === 'early').length;
  const unverifiedCount = runs.filter((run) => run.timing === 'unverified').length;
  const unscheduledCount = runs.filter((run) => run.status === 'done' && !run.timing).length;
  const abandonedCount = runs.filter((run) => ['abandoned', 'cancelled'].includes(run.status)).length;
  const metrics = {
    runs: runs.length,
    onTime: runs.filter((run) => ['on_time', 'unverified'].includes(run.timing)).length,
    late: runs.filter((run) => run.timing === 'late').length,
    ...(earlyCount > 0 && { early: earlyCount }),
    ...(unscheduledCount > 0 && { unscheduled: unscheduledCount }),
    missed: missedRuns.length,
    ...(excusedRuns.length > 0 && { excused: excusedRuns.length }),
    ...(abandonedCount > 0 && { abandoned: abandonedCount }),
    unfinished: runs.filter((run) => ['pending', 'in_progress', 'late'].includes(run.status)).length,
    alerts: alerts.length,
    flagged: entries.filter(({ row }) => row.isFlagged).length,
  };
  const metricCells = Object.entries(metrics).map(
    ([name, count]) => buildMarkup`<b>${count}</b>${localization.t(`inspection.metrics.${name}`, { count })}`,
  );

  return [
    buildMarkup`<table class="metrics">${renderRow(metricCells)}</table>`,
    unverifiedCount > 0 &&
      buildMarkup`<small>${localization.t('comparison.unverifiedCount', { count: unverifiedCount })}</small>`,
    renderActions(report, localization),
    missedRuns.length > 0 && renderMissedRuns(missedRuns, localization),
    excusedRuns.length > 0 && renderExcusedRuns(excusedRuns, localization),
    renderScores(runs, localization),
  ];
}
