import { isOutOfRange } from '@prumo/domain/checklists';
import { groupBy } from '@prumo/domain/collections';
import { assignInitials, buildTemperatureSheets } from '@prumo/domain/monitoring';
import buildMarkup from './buildMarkup';
import { renderLines, renderRow } from './renderTable';

const UNANSWERED_MARKS = { missed: '—', excused: '×' };

function getRangeMark(reading) {
  if (!isOutOfRange(reading, reading.value)) return null;
  return reading.max !== null && reading.value > reading.max ? '▲' : '▼';
}

function renderValue(reading, { t, formatters }) {
  if (typeof reading.value !== 'number') return t('inspection.sheet.skipped');
  const rangeMark = getRangeMark(reading);
  const text = [formatters.formatNumber(reading.value), rangeMark];
  if (reading.isReplaced) return buildMarkup`<s>${text}</s>`;
  const markedText = rangeMark ? buildMarkup`<span class="alert danger">${text}</span>` : text;
  return reading.isConflicting ? ['(', markedText, ')'] : markedText;
}

function renderReading(reading, initialsByName, localization) {
  if (!reading.answeredAt) return buildMarkup`<span class="reading">${UNANSWERED_MARKS[reading.run.status]}</span>`;
  const signature = [initialsByName.get(reading.author), reading.isFlagged && '*'];
  return buildMarkup`<span class="reading">${renderValue(reading, localization)}<sup>${signature}</sup></span>`;
}

function renderColumnHeader({ name, isEquipment, runName, limits }, { t, formatters }) {
  const rangeLines = limits.map((reading, index) => {
    const range = formatters.formatRange(reading) ?? reading.unit;
    return index === 0 ? range : t('inspection.sheet.limitsFrom', { range, day: reading.date.slice(8) });
  });
  return buildMarkup`<th>${name}<small>${renderLines(!isEquipment && runName, ...rangeLines)}</small></th>`;
}

/** Returns the time of the first of `readings` in each run. */
function formatRoundTimes(readings, { formatTime }) {
  const answeredReadings = readings
    .filter((reading) => reading.answeredAt)
    .sort((left, right) => left.answeredAt.localeCompare(right.answeredAt));
  const rounds = [...groupBy(answeredReadings, (reading) => reading.run).values()];
  return rounds.map(([{ answeredAt, run }]) => formatTime(answeredAt, run.timezone)).join(' ');
}

function renderGrid({ month, dates }, columns, store, localization) {
  const { t, formatters } = localization;
  const cellsByDay = dates.map((date) => columns.map((column) => column.readingsByDate.get(date) ?? []));
  const initialsByName = assignInitials(cellsByDay.flat(2).flatMap((reading) => reading.author ?? []));
  const rows = cellsByDay.map((cells, dayIndex) =>
    renderRow([
      dates[dayIndex].slice(8),
      formatRoundTimes(cells.flat(), formatters) ||
        (store.closedDates?.includes(dates[dayIndex]) && t('dashboard.closed')),
      ...cells.map((readings) => readings.map((reading) => renderReading(reading, initialsByName, localization))),
    ]),
  );
  const authors = [...initialsByName].map(([name, initials]) => `${initials}: ${name}`).join(' · ');

  return buildMarkup`<div class="grid">
<h2>${t('inspection.sheet.title')} · ${formatters.formatMonth(month)} · ${store.name}</h2>
<table><col class="day"><col class="times"><thead><tr>
<th>${t('inspection.sheet.day')}</th><th>${t('inspection.columns.time')}</th>
${columns.map((column) => renderColumnHeader(column, localization))}
</tr></thead><tbody>${rows}</tbody></table>
<small>${renderLines(authors, t('inspection.sheet.legend'))}</small></div>`;
}

/** Renders one page per month, with a row per day and a column per piece of equipment. */
export default function renderTemperatures({ store, period, runs }, localization) {
  const readings = runs.flatMap((run) =>
    run.rows
      .filter((row) => row.column && (row.answeredAt || run.status in UNANSWERED_MARKS))
      .map((row) => ({ ...row, run, date: run.date, runName: run.name })),
  );
  return buildTemperatureSheets(readings, period).map(
    (sheet) =>
      buildMarkup`<section class="sheet">${sheet.grids.map((columns) => renderGrid(sheet, columns, store, localization))}</section>`,
  );
}
