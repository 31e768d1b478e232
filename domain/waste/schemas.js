import { z } from 'zod';
import {
  allowNull,
  createTextSchema,
  describeIssue,
  idSchema,
  instantSchema,
  MAX_UNIT_LENGTH,
  monthSchema,
  nameSchema,
  pageSchema,
  quantitySchema,
} from '../validation/index.js';

export const WASTE_REASONS = ['expired', 'spoiled', 'leftover', 'mistake', 'other'];

export const wasteQuantitySchema = quantitySchema.positive();
const reasonSchema = z.enum(WASTE_REASONS);

/** What a discard can say about the food. */
export const wasteFields = {
  reason: allowNull(reasonSchema),
  quantity: allowNull(wasteQuantitySchema),
  unit: allowNull(createTextSchema(MAX_UNIT_LENGTH)),
};

/** Adds to `schema`, which has `wasteFields`, the rule that a quantity needs its unit. */
export function requireQuantityUnit(schema) {
  return schema.refine(
    ({ quantity, unit }) => quantity === null || Boolean(unit),
    describeIssue('unit_missing', 'is required with quantity', ['unit']),
  );
}

export const discardFormSchema = requireQuantityUnit(z.object({ ...wasteFields, reason: reasonSchema }));
export const wasteFormSchema = discardFormSchema.safeExtend({
  productId: allowNull(idSchema),
  productName: nameSchema,
});
export const createWasteEntrySchema = wasteFormSchema.safeExtend({
  id: idSchema,
  storeId: idSchema,
  recordedAt: instantSchema.optional(),
  unlinksUnknownProducts: z.boolean().optional(),
});

export const wasteSummarySchema = z.object({ month: monthSchema });
export const listWasteSchema = pageSchema.extend({ month: monthSchema });
