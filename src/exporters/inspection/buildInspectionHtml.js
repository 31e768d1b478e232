import buildMarkup from './buildMarkup';
import renderPhotos from './renderPhotos';
import renderSummary from './renderSummary';
import renderTable, { renderLines, renderRow } from './renderTable';
import renderTemperatures from './renderTemperatures';
import reportStyles from './reportStyles';

const RECORD_COLUMN_WIDTHS = { task: 34, answer: 14, range: 16, author: 26, time: 10 };

function renderHeader({ store, period, templates, issuerName, issuedAt }, { t, formatters }) {
  const { formatDate, formatDateTime, formatTaxId } = formatters;
  const companyParts = [store.companyName, store.taxId && `CNPJ ${formatTaxId(store.taxId)}`];
  const issue = { name: issuerName, time: formatDateTime(issuedAt, store.timezone) };
  const names = templates.map((template) => template.name).join(', ');
  return buildMarkup`<header>
<h1>${t('inspection.title')}</h1>
<p class="store"><b>${store.name}</b></p>
<p class="store">${companyParts.filter(Boolean).join(' · ')}</p>
<p class="store">${t('history.dateRange', { from: formatDate(period.from), to: formatDate(period.to) })}</p>
${templates.length > 0 && renderLines(t('inspection.onlyChecklists', { names }))}
<small>${t('inspection.issuedBy', issue)}</small>
</header>`;
}

/** Lists the photos that the report's sections could show, as the rows of `listReportPhotoKeys`. */
export function listReportPhotos({ runs, actionSections, includesAnswers }) {
  const events = actionSections.flatMap((section) => section.events);
  const answerRows = includesAnswers ? runs.flatMap((run) => run.rows) : [];
  const eventRows = events.map(({ photoKey }) => ({ photoKey, hasAlert: true, isFlagged: false }));
  return [...answerRows, ...eventRows].filter((row) => row.photoKey);
}

function renderOmittedPhotos(report, t) {
  const shownCount = report.thumbnails.size;
  const photoCount = new Set(listReportPhotos(report).map((row) => row.photoKey)).size;
  return (
    shownCount < photoCount && buildMarkup`<small>${t('inspection.photosOmitted', { shownCount, photoCount })}</small>`
  );
}

function renderRunPhotos({ rows, timezone }, thumbnails, localization) {
  const photos = rows.map(({ photoKey, taskTitle, answeredAt }) => ({
    photoKey,
    title: taskTitle,
    takenAt: answeredAt,
  }));
  return renderPhotos(photos, { thumbnails, timezone }, localization);
}

/** Renders the annotations of `row` across the table, because few rows have any and they can be long. */
function renderAnnotations(row, run, formatters) {
  const lines = renderLines(
    row.annotations && buildMarkup`<b>${row.annotations}</b>`,
    row.isFlagged && [row.location, formatters.formatReceipt(row.receivedAt, run)].filter(Boolean).join(' · '),
    row.note && buildMarkup`<em>${row.note}</em>`,
  );
  if (lines.length === 0) return null;
  const columnCount = Object.keys(RECORD_COLUMN_WIDTHS).length;
  return buildMarkup`<tr class="annotations ${row.hasAlert && 'alert'}"><td colspan="${columnCount}">${lines}</td></tr>`;
}

function renderRun(run, { t, formatters }) {
  const formatInstant = (instant) => instant && formatters.formatRunInstant(instant, run);
  const status = [run.statusText, formatInstant(run.finishedAt)].filter(Boolean).join(': ');
  const rows = run.rows.map((row) => {
    const cells = [
      row.taskTitle,
      row.valueText,
      formatters.formatRange(row),
      row.author,
      formatInstant(row.answeredAt),
    ];
    return [renderRow(cells, row.hasAlert && 'alert'), renderAnnotations(row, run, formatters)];
  });
  const caption = [formatters.formatDate(run.date), run.window, run.person, status, ...run.annotations].join(' · ');
  const title = buildMarkup`<p>${run.name}</p><small>${caption}</small>`;
  return renderTable({ title, widthsByColumn: RECORD_COLUMN_WIDTHS, rows }, t);
}

function renderRecords({ runs, thumbnails }, localization) {
  const { t, formatters } = localization;
  const answeredRuns = runs.filter((run) => run.rows.some((row) => row.answeredAt));
  if (answeredRuns.length === 0) return null;

  return [
    buildMarkup`<h2>${t('inspection.records')}</h2>`,
    answeredRuns.map((run, index) => [
      run.date !== answeredRuns[index - 1]?.date && buildMarkup`<h3>${formatters.formatFullDate(run.date)}</h3>`,
      renderRun(run, localization),
      renderRunPhotos(run, thumbnails, localization),
    ]),
  ];
}

/**
 * Returns the HTML of the inspection report. `report` has `store`, `period`, `issuerName`, `issuedAt` and:
 * - `runs` from `describeRun`, oldest first, and `actionSections` from `listActionSections`.
 * - `templates`: those that the report is limited to, if any.
 * - `includesSheets` and `includesAnswers`: whether it has the temperature sheets, and every answer.
 * - `thumbnails`: null, or a Map from photo key to data URI, which is null for a photo whose file is missing.
 */
export default function buildInspectionHtml(report, localization) {
  return buildMarkup`<!doctype html>
<html><head><meta charset="utf-8"><title>${localization.t('inspection.title')} · ${report.store.name}</title>
<style>${reportStyles}</style></head><body>
${renderHeader(report, localization)}
${report.includesSheets && renderTemperatures(report, localization)}
${renderSummary(report, localization)}
${report.thumbnails && renderOmittedPhotos(report, localization.t)}
${report.includesAnswers && renderRecords(report, localization)}
</body></html>`.text;
}
