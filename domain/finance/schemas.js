import { z } from 'zod';
import {
  allowNull,
  amountCentsSchema,
  dateSchema,
  editFields,
  idSchema,
  monthSchema,
  nameSchema,
  pageFields,
} from '../validation/index.js';

export const ENTRY_KINDS = ['payable', 'receivable'];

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

export const updateEntrySchema = entryFieldsSchema.extend(editFields);

export const entryQuerySchema = z.object({
  kind: z.enum(ENTRY_KINDS).optional(),
  isPaid: z.stringbool().optional(),
  dueFrom: dateSchema.optional(),
  dueTo: dateSchema.optional(),
  paidFrom: dateSchema.optional(),
  paidTo: dateSchema.optional(),
  ...pageFields,
});

export const reportQuerySchema = z.object({ month: monthSchema });
