// A cell type has `parseText(text)`, which returns `{value}` or `{invalidReason}` for text that is not blank, and
// optionally `formatValue(value, locale)`, which gives the exported cell.
import { normalizeText, parseCents, parseDecimal } from '../input/index.js';
import { packSizeSchema } from '../inventory/index.js';
import { MAX_SHELF_LIFE_MINUTES, MINUTES_PER_UNIT, productSchema, splitShelfLife } from '../products/index.js';
import { amountCentsSchema, emailSchema, nameSchema, quantitySchema } from '../validation/index.js';

const SHELF_LIFE_PATTERN = /^(?<count>[\d.,]+) ?(?<unitName>[a-z]*)\.?$/;
const SHELF_LIFE_UNIT_PATTERNS = {
  days: /^(d|dias?|days?)$/,
  hours: /^(hs?|hrs?|horas?|hours?)$/,
  minutes: /^(mins?|minutos?|minutes?)$/,
};
const SHELF_LIFE_UNIT_NAMES = {
  'pt-BR': { days: 'dia', hours: 'hora', minutes: 'minuto' },
  en: { days: 'day', hours: 'hour', minutes: 'minute' },
};

// What an earlier decoding fault left in the text: U+FFFD, a C1 control, or UTF-8 read as Windows-1252 (FeijÃ£o).
const DAMAGED_TEXT_PATTERN = /[\ufffd\u0080-\u009f]|Ã[¡¢£§©ª\u00ad³´µº]|Ã“\p{L}|â€/u;

// A CSV file has a number as it was displayed, so `1.20E+02` can be anything from 119.5 to 120.5.
const SCIENTIFIC_PATTERN = /^-?\d+([.,]\d*)?e[-+]?\d+$/i;

const ROLE_NAMES = {
  owner: { 'pt-BR': 'Proprietário', en: 'Owner', aliases: ['Proprietária', 'Dono', 'Dona'] },
  manager: { 'pt-BR': 'Gerente', en: 'Manager' },
  staff: { 'pt-BR': 'Equipe', en: 'Staff', aliases: ['Funcionário', 'Funcionária'] },
  auditor: { 'pt-BR': 'Auditor', en: 'Auditor', aliases: ['Auditora'] },
  accountant: { 'pt-BR': 'Contador', en: 'Accountant', aliases: ['Contadora'] },
};
const ROLES_BY_NAME = new Map(
  Object.entries(ROLE_NAMES).flatMap(([role, names]) =>
    Object.values(names)
      .flat()
      .map((name) => [normalizeText(name), role]),
  ),
);

function validateValue(schema, value, defaultReason) {
  const { data, error } = schema.safeParse(value);
  return error ? { invalidReason: error.issues[0].params?.reason ?? defaultReason } : { value: data };
}

const createNumberType = (schema, parseNumber) => ({
  parseText(text) {
    if (SCIENTIFIC_PATTERN.test(text)) return { invalidReason: 'scientific_notation' };
    const result = parseNumber(text);
    return result.invalidReason ? result : validateValue(schema, result.value, 'out_of_range');
  },
});

const createTextType = (schema) => ({
  parseText: (text) =>
    DAMAGED_TEXT_PATTERN.test(text)
      ? { invalidReason: 'invalid_character' }
      : validateValue(schema, text.normalize().replace(/\s+/g, ' '), 'too_long'),
});

function parseShelfLife(text) {
  const { count, unitName } = SHELF_LIFE_PATTERN.exec(normalizeText(text))?.groups ?? {};
  if (unitName === '') return { invalidReason: 'shelf_life_without_unit' };
  const unit = Object.keys(SHELF_LIFE_UNIT_PATTERNS).find((name) => SHELF_LIFE_UNIT_PATTERNS[name].test(unitName));
  if (!unit) return { invalidReason: 'invalid_shelf_life' };

  const { value, invalidReason } = parseDecimal(count);
  if (invalidReason) return { invalidReason };
  const minutes = Math.round(value * MINUTES_PER_UNIT[unit]);
  return minutes > 0 && minutes <= MAX_SHELF_LIFE_MINUTES ? { value: minutes } : { invalidReason: 'out_of_range' };
}

function formatShelfLife(minutes, locale) {
  const { count, unit } = splitShelfLife(minutes);
  return `${count} ${SHELF_LIFE_UNIT_NAMES[locale][unit]}${count === 1 ? '' : 's'}`;
}

function parseRole(text) {
  const role = ROLES_BY_NAME.get(normalizeText(text));
  return role ? { value: role } : { invalidReason: 'unknown_role' };
}

export const CELL_TYPES = {
  name: createTextType(nameSchema),
  unit: createTextType(productSchema.shape.unit),
  nameList: { parseText: (text) => ({ value: text }) },
  email: { parseText: (text) => validateValue(emailSchema, text, 'invalid_email') },
  role: { parseText: parseRole, formatValue: (role, locale) => ROLE_NAMES[role][locale] },
  quantity: createNumberType(quantitySchema, parseDecimal),
  packSize: createNumberType(packSizeSchema, parseDecimal),
  price: { ...createNumberType(amountCentsSchema, parseCents), formatValue: (priceCents) => priceCents / 100 },
  shelfLife: { parseText: parseShelfLife, formatValue: formatShelfLife },
};
