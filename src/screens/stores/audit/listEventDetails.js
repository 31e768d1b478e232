import formatChange from '../../../utils/formatChange';
import formatImportCounts from '../../imports/formatImportCounts';
import formatStoreNames from './formatStoreNames';

function describeRole(t, { role, previousRole }) {
  if (role === previousRole) return null;
  if (!previousRole) return t('audit.details.role', { role: t(`roles.${role}`) });
  return t('audit.details.roleChanged', { role: t(`roles.${role}`), previousRole: t(`roles.${previousRole}`) });
}

function listAccessLines(t, { details, addedStoreNames, removedStoreNames }) {
  return [
    describeRole(t, details),
    addedStoreNames.length > 0 && t('audit.details.addedStores', { names: formatStoreNames(t, addedStoreNames) }),
    removedStoreNames.length > 0 && t('audit.details.removedStores', { names: formatStoreNames(t, removedStoreNames) }),
  ];
}

/** Store and company events of releases up to 1.1.0 name the changed fields without their values. */
function listFieldNameLines(t, { changedFields, previousName }) {
  if (!changedFields) return [];
  const fields = changedFields.map((field) => t(`changes.fields.${field}`)).join(', ');
  return [
    t('audit.details.changedFields', { fields }),
    changedFields.includes('name') && t('audit.details.previousName', { name: previousName }),
  ];
}

function describeChange(context, { taskTitle, ...change }, options) {
  if (change.field === 'task') {
    return context.t(change.to ? 'audit.details.taskAdded' : 'audit.details.taskRemoved', {
      title: change.to ?? change.from,
    });
  }
  return [taskTitle, formatChange(context, change, options)].filter(Boolean).join(' · ');
}

/** Returns the lines that say what an audit event changed. */
export default function listEventDetails({ t, formatters }, event) {
  const { subjectType, action, details, namesById } = event;
  if (subjectType === 'import') return formatImportCounts(t, action, details);

  const { changes = [], startAt, timezone } = details;
  const context = { t, formatters, timezone, namesById };
  return [
    startAt && t('audit.details.runStart', { time: formatters.formatDateTime(startAt, timezone) }),
    ...(details.changes ? [] : listAccessLines(t, event)),
    ...listFieldNameLines(t, details),
    ...changes.map((change) => describeChange(context, change, { isCreated: action === 'created' })),
  ].filter(Boolean);
}
