import { z } from 'zod';
import {
  allowNull,
  amountCentsSchema,
  createTextSchema,
  dateSchema,
  describeIssue,
  editFields,
  idSchema,
  MAX_NAME_LENGTH,
  monthSchema,
  nameSchema,
  pageFields,
} from '../validation/index.js';
import { isPaymentInFuture } from './entries.js';
import { MAX_REPEAT_MONTH_COUNT } from './repeats.js';

export const ENTRY_KINDS = ['payable', 'receivable'];

/** What happened to a payable when its invoice's instalments changed: it was `updated`, or it `differs` from them. */
const INSTALLMENT_NOTICES = ['updated', 'differs'];

export const categorySchema = nameSchema.transform((category) => category.replace(/\s+/g, ' '));

export const entryFieldsSchema = z.object({
  kind: z.enum(ENTRY_KINDS),
  category: categorySchema,
  description: nameSchema,
  amountCents: amountCentsSchema,
  dueDate: dateSchema,
  paidAt: allowNull(dateSchema),
});

export const createEntrySchema = entryFieldsSchema.extend({ id: idSchema, storeId: idSchema });

export const updateEntrySchema = entryFieldsSchema.extend({
  dismissedNotice: allowNull(z.enum(INSTALLMENT_NOTICES)),
  ...editFields,
});

export const monthCountSchema = z.int().min(1).max(MAX_REPEAT_MONTH_COUNT);

/** Returns the schema of the entry form. `today` is the date in the time zone of the entry's store. */
export function getEntryFormSchema(today) {
  return entryFieldsSchema
    .extend({ monthCount: monthCountSchema.default(1) })
    .refine(
      (entry) => !isPaymentInFuture(entry, today),
      describeIssue('payment_date_in_future', 'must not be after today', ['paidAt']),
    );
}

export const entryFilterSchema = z.object({
  kind: z.enum(ENTRY_KINDS).optional(),
  isPaid: z.stringbool().optional(),
  dueFrom: dateSchema.optional(),
  dueTo: dateSchema.optional(),
  paidFrom: dateSchema.optional(),
  paidTo: dateSchema.optional(),
  search: createTextSchema(MAX_NAME_LENGTH).optional(),
});

export const entryQuerySchema = entryFilterSchema.extend(pageFields);

export const reportQuerySchema = z.object({ month: monthSchema });
