import { isAboutAction, isAboutBill } from '@prumo/domain/notifications';
import { MINUTE_MS } from '@prumo/domain/time';
import getFormatters from '../../utils/getFormatters';

const MAX_DETAIL_COUNT = 3;
const LATE_UPLOAD_MS = 15 * MINUTE_MS;

function describeNotification(i18n, { type, variant, store, sendAt, data, isReplaced }) {
  const { formatAnswerValue, formatDate, formatDateTime, formatMoney, formatTime } = getFormatters(i18n);
  const describeDeadline = (name, instant) =>
    i18n.t(`notifications.details.${type}`, { name, time: formatTime(instant, store.timezone) });

  if (variant === 'task_open') return `${data.runName}: ${data.taskTitle}`;
  if (type === 'task_due') return describeDeadline(data.runName, data.dueAt);
  if (type === 'task_late') return describeDeadline(data.runName, sendAt);
  if (type === 'label_expiry') return describeDeadline(data.productName, data.expiresAt);
  if (type === 'document_expiry') return `${data.title}: ${formatDate(data.dueDate)}`;
  if (isAboutAction({ type })) {
    return data.dueDate ? `${data.title} · ${i18n.t('actions.due', { date: formatDate(data.dueDate) })}` : data.title;
  }
  if (isAboutBill({ type })) return `${data.description}: ${formatMoney(data.amountCents)}`;

  const task = { evidence: data.value === false ? 'check' : 'number', unit: data.unit };
  // Without its own time, an answer that was uploaded late reads as current.
  const isUploadedLate = Date.parse(sendAt) - Date.parse(data.answeredAt) > LATE_UPLOAD_MS;
  const origin = isUploadedLate ? `${data.runName}, ${formatDateTime(data.answeredAt, store.timezone)}` : data.runName;
  const text = `${data.taskTitle}: ${formatAnswerValue(task, data)} (${origin})`;
  return isReplaced ? `${i18n.t('evidence.kinds.replaced')} · ${text}` : text;
}

/** Returns the `title` and `body` of a group. With `isRedacted`, the body has no details. */
export default function describeGroup(i18n, { variant, notifications }, { isRedacted = false } = {}) {
  const title = i18n.t(`notifications.titles.${variant}`, { count: notifications.length });
  if (isRedacted) return { title, body: i18n.t('notifications.redactedBody') };

  const lines = notifications
    .slice(0, MAX_DETAIL_COUNT)
    .map((notification) => describeNotification(i18n, notification));
  const omittedCount = notifications.length - lines.length;
  if (omittedCount > 0) lines.push(i18n.t('notifications.omitted', { omittedCount }));
  return { title, body: lines.join('\n') };
}
