import describeTimezone from './describeTimezone';
import { formatShelfLife, formatStorageMethod, getShelfLifeLabel } from './formatShelfLife';

const NO_VALUE = '—';
const PRODUCT_LABEL_KEYS = {
  unit: 'products.unit',
  groupName: 'products.group',
  isStocked: 'products.isStocked',
  minStock: 'products.minStock',
  targetStock: 'products.targetStock',
  defaultStorageMethod: 'products.defaultMethod',
};
// These lists can be long, so a change names only the items that differ.
const SET_FIELDS = ['storeIds', 'storeNames', 'closedDates'];

const isShelfLifeField = (field) => field === 'shelfLifeMinutes' || field.startsWith('storageShelfLives.');

function getLabel(t, field) {
  if (isShelfLifeField(field)) return getShelfLifeLabel(t, field.split('.')[1]);
  return t(PRODUCT_LABEL_KEYS[field] ?? `changes.fields.${field}`);
}

/** Returns the function that formats a value of `field`, or one item of it, or undefined if the type decides. */
function getItemFormatter({ t, formatters, timezone, namesById }, field) {
  if (isShelfLifeField(field)) return (minutes) => formatShelfLife(t, minutes);
  const createTranslator = (prefix) => (value) => t(`${prefix}.${value}`);
  return {
    defaultStorageMethod: (method) => formatStorageMethod(t, method),
    priceCents: formatters.formatMoney,
    taxId: formatters.formatTaxId,
    timezone: (name) => describeTimezone(t, name).label,
    lat: String,
    lng: String,
    closedDates: formatters.formatDate,
    labelLocale: createTranslator('changes.languages'),
    role: createTranslator('roles'),
    storeIds: (id) => namesById[id],
    unscheduledRoles: createTranslator('roles'),
    evidence: createTranslator('evidence'),
    equipmentKind: createTranslator('equipment.kinds'),
    referencePhoto: createTranslator('changes.photos'),
    assigneeId: (id) => formatters.formatPersonName(namesById[id]),
    assigneeRole: createTranslator('schedules.roles'),
    weekdays: createTranslator('calendar.shortWeekdays'),
    startDate: formatters.formatDate,
    active: (isActive) => t(isActive ? 'changes.active' : 'changes.paused'),
    status: createTranslator('runStatus'),
    dueAt: (instant) => formatters.formatDateTime(instant, timezone),
  }[field];
}

function formatValue(context, field, value) {
  const { t, formatters } = context;
  if (value === null) return field === 'storeIds' ? t('common.allStores') : NO_VALUE;
  const typeFormatter = { boolean: formatters.formatBoolean, number: formatters.formatNumber }[typeof value];
  const formatItem = getItemFormatter(context, field) ?? typeFormatter ?? String;
  const texts = [value].flat().map((item) => formatItem(item));
  return texts.join(', ') || NO_VALUE;
}

function formatSetDifference(context, { field, from, to }) {
  const itemsByKey = {
    added: to.filter((item) => !from.includes(item)),
    removed: from.filter((item) => !to.includes(item)),
  };
  return Object.entries(itemsByKey)
    .filter(([, items]) => items.length > 0)
    .map(([key, items]) => context.t(`changes.${key}`, { items: formatValue(context, field, items) }))
    .join('; ');
}

/**
 * Formats `{field, from, to}` as "Refrigerado: 3 dias → 2 dias", or with `isCreated` as "Refrigerado: 2 dias".
 * `context` is `{t, formatters}`, with a `timezone` for instants and `namesById` for people and stores.
 */
export default function formatChange(context, change, { isCreated = false } = {}) {
  const { field, from, to } = change;
  const label = getLabel(context.t, field);
  if (isCreated) return `${label}: ${formatValue(context, field, to)}`;
  if (SET_FIELDS.includes(field) && from && to) return `${label}: ${formatSetDifference(context, change)}`;
  return `${label}: ${formatValue(context, field, from)} → ${formatValue(context, field, to)}`;
}
