import buildMarkup from './buildMarkup';
import renderSummary from './renderSummary';
import renderTable, { renderLines, renderRow } from './renderTable';
import reportStyles from './reportStyles';

const RECORD_COLUMN_WIDTHS = { task: 34, answer: 14, range: 16, author: 26, time: 10 };

function renderHeader({ store, period, issuerName, issuedAt }, { t, formatters }) {
  const { formatDate, formatDateTime, formatTaxId } = formatters;
  const companyParts = [store.companyName, store.taxId && `CNPJ ${formatTaxId(store.taxId)}`];
  const issue = { name: issuerName, time: formatDateTime(issuedAt, store.timezone) };
  return buildMarkup`<header>
<h1>${t('inspection.title')}</h1>
<p class="store"><b>${store.name}</b></p>
<p class="store">${companyParts.filter(Boolean).join(' · ')}</p>
<p class="store">${t('history.dateRange', { from: formatDate(period.from), to: formatDate(period.to) })}</p>
<small>${t('inspection.issuedBy', issue)}</small>
</header>`;
}

function renderPhotos(run, thumbnails, { t, formatters }) {
  const figures = run.rows
    .filter((row) => thumbnails.has(row.photoKey))
    .map((row) => {
      const dataUri = thumbnails.get(row.photoKey);
      const picture = dataUri
        ? buildMarkup`<img alt="" src="${dataUri}">`
        : buildMarkup`<span class="missing danger">${t('inspection.photoMissing')}</span>`;
      const caption = renderLines(row.taskTitle, formatters.formatDateTime(row.answeredAt, run.timezone));
      return buildMarkup`<figure>${picture}<figcaption>${caption}</figcaption></figure>`;
    });
  return figures.length > 0 && buildMarkup`<div class="photos">${figures}</div>`;
}

/** Renders the remarks of `row` across the table, because few rows have any and they can be long. */
function renderRemarks(row, run, formatters) {
  const lines = renderLines(
    row.remarks && buildMarkup`<b>${row.remarks}</b>`,
    row.isFlagged && [row.location, formatters.formatReceipt(row.receivedAt, run)].filter(Boolean).join(' · '),
    row.note && buildMarkup`<em>${row.note}</em>`,
  );
  if (lines.length === 0) return null;
  const columnCount = Object.keys(RECORD_COLUMN_WIDTHS).length;
  return buildMarkup`<tr class="remarks ${row.hasAlert && 'alert'}"><td colspan="${columnCount}">${lines}</td></tr>`;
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
    return [renderRow(cells, row.hasAlert && 'alert'), renderRemarks(row, run, formatters)];
  });
  const caption = [formatters.formatDate(run.date), run.window, run.person, status, ...run.remarks].join(' · ');
  const title = buildMarkup`<p>${run.name}</p><small>${caption}</small>`;
  return renderTable({ title, widthsByColumn: RECORD_COLUMN_WIDTHS, rows }, t);
}

function renderRecords({ runs, thumbnails }, localization) {
  const { t, formatters } = localization;
  const answeredRuns = runs.filter((run) => run.rows.some((row) => row.answeredAt));
  if (answeredRuns.length === 0) return null;

  const photoCount = new Set(runs.flatMap((run) => run.rows.flatMap((row) => row.photoKey ?? []))).size;
  const omitsPhotos = Boolean(thumbnails) && thumbnails.size < photoCount;
  return [
    buildMarkup`<h2>${t('inspection.records')}</h2>`,
    omitsPhotos &&
      buildMarkup`<small>${t('inspection.photosOmitted', { shownCount: thumbnails.size, photoCount })}</small>`,
    answeredRuns.map((run, index) => [
      run.date !== answeredRuns[index - 1]?.date && buildMarkup`<h3>${formatters.formatFullDate(run.date)}</h3>`,
      renderRun(run, localization),
      thumbnails && renderPhotos(run, thumbnails, localization),
    ]),
  ];
}

/**
 * Returns the HTML of the inspection report. `report` is `{store, period, runs, thumbnails, issuerName, issuedAt}`,
 * with `runs` from `describeRun`, oldest first. `thumbnails` is null for a report without photos, or else a Map from
 * photo key to data URI, with null for a photo that the server has lost or cannot decode.
 */
export default function buildInspectionHtml(report, localization) {
  return buildMarkup`<!doctype html>
<html><head><meta charset="utf-8"><title>${localization.t('inspection.title')} · ${report.store.name}</title>
<style>${reportStyles}</style></head><body>
${renderHeader(report, localization)}
${renderSummary(report.runs, localization)}
${renderRecords(report, localization)}
</body></html>`.text;
}
