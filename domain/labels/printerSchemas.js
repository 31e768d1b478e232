import { z } from 'zod';
import { LOCALES } from '../accounts/index.js';
import { allowNull, describeIssue, editFields, idSchema, MAX_NAME_LENGTH, nameSchema } from '../validation/index.js';
import {
  DEFAULT_PRINTER_PORT,
  DIE_CUT_LIMITS,
  isDieCutLanguage,
  LANGUAGE_OPTIONS,
  PRINTER_LANGUAGES,
  PRINTER_MODELS,
} from './printerModels.js';

// A Brazilian decimal keypad has a comma instead of a point. Self-test pages pad with zeros (192.168.000.050),
// which a socket would read as octal.
const normalizeHost = (text) => text.replace(/\s*[.,]\s*/g, '.').replace(/\b0+(?=\d)/g, '');

const hostSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH)
  .transform(normalizeHost)
  .refine((host) => z.regexes.ipv4.test(host), describeIssue('invalid_ip', 'must be an IPv4 address without a port'));

function hasSupportedSettings({ language, widthMm, heightMm, dpi, codePage }) {
  const { sizes, dpis, codePages } = LANGUAGE_OPTIONS[language];
  const hasSize =
    isDieCutLanguage(language) || sizes.some((size) => size.widthMm === widthMm && size.heightMm === heightMm);
  return hasSize && dpis.includes(dpi) && codePages.includes(codePage);
}

function checkDieCutSize(printer, context) {
  if (!isDieCutLanguage(printer.language)) return;
  for (const [fieldName, { min, max }] of Object.entries(DIE_CUT_LIMITS)) {
    const { error } = z.int().min(min).max(max).safeParse(printer[fieldName]);
    error?.issues.forEach((issue) => context.addIssue({ ...issue, path: [fieldName] }));
  }
}

export const printerSchema = z
  .object({
    name: nameSchema,
    model: z.enum(PRINTER_MODELS).default('other'),
    host: hostSchema,
    port: z.int().min(1).max(65_535).default(DEFAULT_PRINTER_PORT),
    language: z.enum(PRINTER_LANGUAGES),
    dpi: z.int(),
    widthMm: z.int(),
    heightMm: allowNull(z.int()),
    codePage: z.string(),
    /** Whether the printer replies to status queries; null until a test label has shown it. */
    answersStatus: allowNull(z.boolean()),
    isWifiOnly: z.boolean().default(false),
    isDefault: z.boolean().default(false),
  })
  .superRefine(checkDieCutSize)
  .refine(hasSupportedSettings, 'widthMm, heightMm, dpi and codePage must be values that language supports');

export const createPrinterSchema = printerSchema.safeExtend({ id: idSchema, storeId: idSchema });
export const updatePrinterSchema = printerSchema.safeExtend(editFields);
export const labelLocaleSchema = z.object({ labelLocale: z.enum(LOCALES) });
