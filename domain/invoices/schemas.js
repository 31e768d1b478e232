import { z } from 'zod';
import { categorySchema } from '../finance/index.js';
import {
  allowNull,
  dateSchema,
  editFields,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  monthSchema,
  pageFields,
} from '../validation/index.js';
import { needsDueDate } from './payables.js';
import { REVIEW_REASONS } from './review.js';

export const invoiceQuerySchema = z.object({ issuedBefore: instantSchema.optional(), ...pageFields });

export const invoiceArchiveQuerySchema = z.object({ store: idSchema, month: monthSchema });

export const createPayablesSchema = z.object({
  category: categorySchema,
  dueDate: allowNull(dateSchema),
  convertedAt: instantSchema.optional(),
  writeId: editFields.writeId,
});

/** Returns `createPayablesSchema`, with `dueDate` required when `invoice` states none. */
export function getPayablesSchema(invoice) {
  return needsDueDate(invoice) ? createPayablesSchema.extend({ dueDate: dateSchema }) : createPayablesSchema;
}

export const confirmReviewSchema = z.object({
  reviewReasons: z.array(z.enum(REVIEW_REASONS)).max(REVIEW_REASONS.length),
});

export const moveInvoiceSchema = z.object({ storeId: idSchema, writeId: editFields.writeId });

export const uploadCertificateSchema = z.object({ password: z.string().max(MAX_NAME_LENGTH).default('') });

export const updateCertificateSchema = z.object({ isAwarenessEnabled: z.boolean() });
