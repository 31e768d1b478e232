import { z } from 'zod';
import { getWeekStart } from '../time/index.js';
import {
  allowNull,
  amountCentsSchema,
  dateSchema,
  describeIssue,
  editFields,
  idSchema,
  nameSchema,
  quantitySchema,
  storeIdsSchema,
  taxIdSchema,
} from '../validation/index.js';
import { getPriceKey } from './prices.js';

export const MAX_LINE_COUNT = 5000;

function createLinesSchema(lineFields, getKey = (line) => line.productId) {
  return z
    .array(z.object({ productId: idSchema, ...lineFields }))
    .max(MAX_LINE_COUNT)
    .refine(
      (lines) => new Set(lines.map(getKey)).size === lines.length,
      describeIssue('duplicate_product', 'must not repeat a productId'),
    );
}

const countFields = { status: z.enum(['draft', 'submitted']), lines: createLinesSchema({ qty: quantitySchema }) };

export const createCountSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  weekStart: dateSchema.refine(
    (date) => getWeekStart(date) === date,
    describeIssue('invalid_date', 'must be a Monday'),
  ),
  ...countFields,
});
export const updateCountSchema = z.object({ ...countFields, ...editFields });

export const updateShoppingListSchema = z.object({
  status: z.enum(['open', 'ordered']).default('open'),
  lines: createLinesSchema({
    qty: quantitySchema,
    supplierId: allowNull(idSchema),
    isSupplierManual: z.boolean().optional(),
    unitPriceCents: amountCentsSchema.nullish(),
  }).optional(),
  ...editFields,
});
export const shoppingLineFormSchema = z.object({ qty: quantitySchema, supplierId: idSchema.nullable() });

export const supplierFormSchema = z.object({
  name: nameSchema,
  taxId: taxIdSchema.nullish(),
  storeIds: storeIdsSchema
    .refine((storeIds) => storeIds.length > 0, describeIssue('no_supplier_store', 'must be null or name a store'))
    .nullish(),
});

const pricesSchema = createLinesSchema({ priceCents: amountCentsSchema, storeId: allowNull(idSchema) }, getPriceKey);

export const createSupplierSchema = supplierFormSchema.extend({
  id: idSchema,
  companyId: idSchema,
  prices: pricesSchema.default([]),
});
export const updateSupplierSchema = supplierFormSchema.extend({ prices: pricesSchema, ...editFields }).partial();

export const updatePriceSchema = z.object({
  productId: idSchema,
  storeId: allowNull(idSchema),
  priceCents: amountCentsSchema.nullable(),
  basePriceCents: amountCentsSchema.nullish(),
  writeId: editFields.writeId,
});
export const priceFormSchema = z.object({
  defaultPriceCents: amountCentsSchema.nullable(),
  storePriceCents: amountCentsSchema.nullable(),
});
