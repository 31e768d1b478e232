import buildMarkup from './buildMarkup';

/**
 * Renders `rows`, which are `<tr>` markup. `widthsByColumn` maps the keys of `inspection.columns` to percentages.
 * A table with a `title` is kept on one page if it fits, and otherwise repeats the title on each.
 */
export default function renderTable({ title, widthsByColumn, rows }, t) {
  const columns = Object.keys(widthsByColumn);
  return buildMarkup`<table class="${title && 'run'}">
${columns.map((column) => buildMarkup`<col style="width:${widthsByColumn[column]}%">`)}
<thead>${title && buildMarkup`<tr><th class="title" colspan="${columns.length}">${title}</th></tr>`}
<tr>${columns.map((column) => buildMarkup`<th>${t(`inspection.columns.${column}`)}</th>`)}</tr></thead>
<tbody>${rows}</tbody></table>`;
}

export function renderRow(cells, className) {
  return buildMarkup`<tr class="${className}">${cells.map((cell) => buildMarkup`<td>${cell}</td>`)}</tr>`;
}

/** Renders each of `lines` that is not empty as a paragraph. */
export function renderLines(...lines) {
  return lines.filter(Boolean).map((line) => buildMarkup`<p>${line}</p>`);
}
