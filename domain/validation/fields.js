import { cnpj } from 'cpf-cnpj-validator';
import { z } from 'zod';
import { isTimezone } from '../time/index.js';
import {
  MAX_AMOUNT_CENTS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PAGE_SIZE,
  MAX_QUANTITY,
  MAX_STORE_COUNT,
} from './limits.js';

const MAX_POSTGRES_INTEGER = 2_147_483_647;
// With the u flag, the surrogate range matches only unpaired surrogates, which jsonb rejects like NUL.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Builds the options of a zod refinement. `message` is for API clients; the app shows `validation.<reason>`. */
export function describeIssue(reason, message, path) {
  return { error: message, params: { reason }, path };
}

/** Builds a schema for trimmed text of at most `maxLength` characters that PostgreSQL can store. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      describeIssue('invalid_character', 'must not contain NUL or an unpaired surrogate'),
    );
}

/** Makes `schema` accept a missing value or null, and return null for both. */
export function allowNull(schema) {
  return schema.nullable().default(null);
}

export function hasUniqueIds(records) {
  return new Set(records.map((record) => record.id)).size === records.length;
}

const hasSupportedYear = (text) => text >= '1970' && text < '2200';
const yearIssue = describeIssue('invalid_date', 'year must be between 1970 and 2199');

export const idSchema = z.guid().toLowerCase();
export const storeIdsSchema = z
  .array(idSchema)
  .max(MAX_STORE_COUNT)
  .transform((storeIds) => [...new Set(storeIds)]);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());
// `abort` keeps text that is not a date from later refinements, which compute with it.
export const dateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, yearIssue);
export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .refine(hasSupportedYear, yearIssue);
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .refine(hasSupportedYear, yearIssue);
export const timezoneSchema = z
  .string()
  .refine(isTimezone, describeIssue('invalid_timezone', 'must be an IANA time zone name'));
export const taxIdSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH)
  .transform((text) => text.replace(/[\s./-]/g, '').toUpperCase())
  .refine(
    (taxId) => /^[0-9A-Z]{12}\d{2}$/.test(taxId) && cnpj.isValid(taxId),
    describeIssue('invalid_tax_id', 'must be a 14-character CNPJ with valid check digits'),
  );
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const amountCentsSchema = z.int().positive().max(MAX_AMOUNT_CENTS);
export const quantitySchema = z
  .number()
  .min(0)
  .max(MAX_QUANTITY)
  .refine(
    (quantity) => Number(quantity.toFixed(3)) === quantity,
    describeIssue('too_many_decimals', 'must have at most 3 decimals'),
  );
export const versionSchema = z.int().positive().max(MAX_POSTGRES_INTEGER);

/** Fields of a queued edit. The schema of each versioned PUT and DELETE has them. */
export const editFields = {
  writeId: idSchema.optional(),
  baseVersion: versionSchema.optional(),
  baseWriteIds: z.array(idSchema).optional(),
};
export const editSchema = z.object(editFields);

/** Query fields of a paged list. */
export const pageFields = {
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
};
export const pageSchema = z.object(pageFields);
export const storePageSchema = pageSchema.extend({ store: idSchema });
