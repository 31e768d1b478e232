import formatProductChange from '../../../utils/formatProductChange';
import formatStoreNames from './formatStoreNames';

function describeRole(t, { role, previousRole }) {
  if (role === previousRole) return null;
  if (!previousRole) return t('audit.details.role', { role: t(`roles.${role}`) });
  return t('audit.details.roleChanged', { role: t(`roles.${role}`), previousRole: t(`roles.${previousRole}`) });
}

/** Returns the lines that say what an audit event changed. */
export default function listEventDetails(
  { t, formatters },
  { subjectType, details, addedStoreNames, removedStoreNames },
) {
  const { changedFields = [], changes = [], previousName } = details;
  // lat and lng share one label.
  const fieldLabels = [...new Set(changedFields.map((fieldName) => t(`audit.fields.${fieldName}`)))];

  return [
    describeRole(t, details),
    addedStoreNames.length > 0 && t('audit.details.addedStores', { names: formatStoreNames(t, addedStoreNames) }),
    removedStoreNames.length > 0 && t('audit.details.removedStores', { names: formatStoreNames(t, removedStoreNames) }),
    fieldLabels.length > 0 && t('audit.details.changedFields', { fields: fieldLabels.join(', ') }),
    changedFields.includes('name') && t('audit.details.previousName', { name: previousName }),
    ...(subjectType === 'product' ? changes.map((change) => formatProductChange({ t, formatters }, change)) : []),
    changes.find(({ field }) => field === 'excuseReason')?.to,
  ].filter(Boolean);
}
