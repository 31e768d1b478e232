import { getActionStatus, isActionOverdue } from '@prumo/domain/correctiveActions';
import buildMarkup from './buildMarkup';
import renderPhotos from './renderPhotos';
import renderTable, { renderLines, renderRow } from './renderTable';

const COLUMN_WIDTHS = { date: 17, recordedBy: 18, event: 23, details: 42 };

function renderAlertCells(event, { t, formatters }) {
  return [
    renderLines(
      buildMarkup`<span class="danger">${event.valueText}</span> <small class="range">${formatters.formatRange(event)}</small>`,
      event.isReplaced && t('evidence.kinds.replaced'),
    ),
    renderLines(event.note ?? t('evidence.noCorrectiveNote'), event.resolution),
  ];
}

function renderEvent(event, timezone, localization) {
  const { t, formatters } = localization;
  const noteCells = () => [
    renderLines(buildMarkup`<b>${t(`actions.events.${event.kind}`)}</b>`, event.photoKey && t('inspection.withPhoto')),
    event.note,
  ];
  return renderRow([
    formatters.formatDateTime(event.occurredAt, timezone),
    formatters.formatPersonName(event.byUserName),
    ...(event.kind === 'alert' ? renderAlertCells(event, localization) : noteCells()),
  ]);
}

function describeAction(action, issuedAt, { t, formatters }) {
  const { openedAt, timezone, assigneeName, dueDate, alertCount } = action;
  const parts = [
    isActionOverdue(action, issuedAt) && t('actions.overdue'),
    t(`actions.statuses.${getActionStatus(action)}`),
    t('inspection.alertsSince', { count: alertCount, time: formatters.formatDateTime(openedAt, timezone) }),
    assigneeName && t('evidence.assignedTo', { name: formatters.formatPersonName(assigneeName) }),
    dueDate && t('actions.due', { date: formatters.formatDate(dueDate) }),
  ];
  return parts.filter(Boolean).join(' · ');
}

function renderSection({ title, action, isOpen, events }, { store, issuedAt, thumbnails }, localization) {
  const { t } = localization;
  const openMark = isOpen && buildMarkup` · <span class="danger">${t('inspection.unresolved')}</span>`;
  const heading = buildMarkup`<p>${title}${openMark}</p><small>${action && describeAction(action, issuedAt, localization)}</small>`;
  const rows = events.map((event) => renderEvent(event, store.timezone, localization));
  const photos = events.map(({ kind, photoKey, valueText, occurredAt }) => ({
    photoKey,
    title: `${title}: ${valueText ?? t(`actions.events.${kind}`)}`,
    takenAt: occurredAt,
  }));
  return [
    renderTable({ title: heading, widthsByColumn: COLUMN_WIDTHS, rows }, t),
    action && renderPhotos(photos, { thumbnails, timezone: store.timezone }, localization),
  ];
}

/** Renders each of the report's `actionSections`, from its first alert to its closing. */
export default function renderActions(report, localization) {
  if (report.actionSections.length === 0) return null;
  return [
    buildMarkup`<h2>${localization.t('actions.title')}</h2>`,
    report.actionSections.map((section) => renderSection(section, report, localization)),
  ];
}
