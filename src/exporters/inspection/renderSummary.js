import buildMarkup from './buildMarkup';
import renderTable, { renderLines, renderRow } from './renderTable';

const ALERT_COLUMN_WIDTHS = { date: 17, task: 21, answer: 16, correctiveAction: 22, resolution: 24 };
const MISSED_COLUMN_WIDTHS = { date: 17, checklist: 30, window: 17, person: 20, answeredTasks: 16 };
const EXCUSED_COLUMN_WIDTHS = { date: 17, checklist: 30, window: 17, remarks: 36 };

function renderAlerts(alerts, { t, formatters }) {
  const rows = alerts.map(({ run, row }) =>
    renderRow([
      renderLines(formatters.formatDateTime(row.answeredAt, run.timezone), buildMarkup`<small>${row.author}</small>`),
      renderLines(row.taskTitle, buildMarkup`<small>${run.name}</small>`),
      renderLines(
        buildMarkup`<span class="danger">${row.valueText}</span>`,
        buildMarkup`<small>${formatters.formatRange(row)}</small>`,
        row.isReplaced && t('evidence.kinds.replaced'),
      ),
      row.note ?? t('evidence.noCorrectiveNote'),
      row.resolution ?? buildMarkup`<p class="danger">${t('inspection.unresolved')}</p>`,
    ]),
  );
  return buildMarkup`<h2>${t('inspection.alerts')}</h2>${renderTable({ widthsByColumn: ALERT_COLUMN_WIDTHS, rows }, t)}`;
}

function renderMissedRuns(runs, { t, formatters }) {
  const rows = runs.map((run) =>
    renderRow([formatters.formatDate(run.date), run.name, run.window, run.person, run.progress]),
  );
  return buildMarkup`<h2>${t('inspection.missed')}</h2>${renderTable({ widthsByColumn: MISSED_COLUMN_WIDTHS, rows }, t)}`;
}

function renderExcusedRuns(runs, { t, formatters }) {
  const rows = runs.map((run) =>
    renderRow([formatters.formatDate(run.date), run.name, run.window, run.remarks.join(' · ')]),
  );
  return buildMarkup`<h2>${t('inspection.excused')}</h2>${renderTable({ widthsByColumn: EXCUSED_COLUMN_WIDTHS, rows }, t)}`;
}

/** Renders what an inspector reads first: the totals, each alert with its corrective action, and the missed runs. */
export default function renderSummary(runs, localization) {
  const entries = runs.flatMap((run) => run.rows.map((row) => ({ run, row })));
  const alerts = entries.filter(({ row }) => row.hasAlert);
  const missedRuns = runs.filter((run) => run.status === 'missed');
  const excusedRuns = runs.filter((run) => run.status === 'excused');
  const earlyCount = runs.filter((run) => run.timing === 'early').length;
  const unverifiedCount = runs.filter((run) => run.timing === 'unverified').length;
  const figures = {
    runs: runs.length,
    onTime: runs.filter((run) => ['on_time', 'unverified'].includes(run.timing)).length,
    late: runs.filter((run) => run.timing === 'late').length,
    ...(earlyCount > 0 && { early: earlyCount }),
    missed: missedRuns.length,
    unfinished: runs.filter((run) => ['pending', 'in_progress', 'late'].includes(run.status)).length,
    alerts: alerts.length,
    flagged: entries.filter(({ row }) => row.isFlagged).length,
  };
  const figureCells = Object.entries(figures).map(
    ([name, value]) => buildMarkup`<b>${value}</b>${localization.t(`inspection.figures.${name}`)}`,
  );

  return [
    buildMarkup`<table class="figures">${renderRow(figureCells)}</table>`,
    unverifiedCount > 0 &&
      buildMarkup`<small>${localization.t('comparison.unverifiedCount', { count: unverifiedCount })}</small>`,
    alerts.length > 0 && renderAlerts(alerts, localization),
    missedRuns.length > 0 && renderMissedRuns(missedRuns, localization),
    excusedRuns.length > 0 && renderExcusedRuns(excusedRuns, localization),
  ];
}
