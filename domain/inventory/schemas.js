import { z } from 'zod';
import { getWeekStart } from '../time/index.js';
import {
  allowNull,
  amountCentsSchema,
  dateSchema,
  describeIssue,
  editFields,
  idSchema,
  instantSchema,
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

const weekFields = {
  storeId: idSchema,
  weekStart: dateSchema.refine(
    (date) => getWeekStart(date) === date,
    describeIssue('invalid_date', 'must be a Monday'),
  ),
};

export const createCountSchema = z.object({ id: idSchema, ...weekFields, ...countFields });
export const updateCountSchema = z.object({ ...countFields, ...editFields });

const countLineSchema = z.object({
  id: idSchema,
  productId: idSchema,
  qty: quantitySchema.nullable(),
  unit: nameSchema.optional(),
  countedAt: instantSchema,
});
export const addCountLinesSchema = z.object({ ...weekFields, lines: z.array(countLineSchema).max(MAX_LINE_COUNT) });
export const submitCountSchema = z.object({
  ...weekFields,
  submittedAt: instantSchema.optional(),
  writeId: editFields.writeId,
  baseVersion: editFields.baseVersion,
});
export const reopenCountSchema = z.object({ ...weekFields, ...editFields });

export const packSizeSchema = quantitySchema.refine(
  (qty) => qty > 0,
  describeIssue('zero_pack_size', 'must be above 0'),
);

const shoppingLineFields = { qty: quantitySchema, unit: nameSchema.optional(), supplierId: allowNull(idSchema) };
const shoppingLinesSchema = createLinesSchema({
  ...shoppingLineFields,
  isSupplierManual: z.boolean().optional(),
  unitPriceCents: amountCentsSchema.nullish(),
  packSize: packSizeSchema.nullish(),
});

export const updateShoppingListSchema = z.object({
  status: z.enum(['open', 'ordered']).default('open'),
  lines: shoppingLinesSchema.optional(),
  ...editFields,
});
export const shoppingLineFormSchema = z.object({ qty: quantitySchema, supplierId: idSchema.nullable() });
export const updateShoppingLineSchema = z.object({
  productId: idSchema,
  ...shoppingLineFields,
  base: shoppingLineFormSchema.optional(),
  writeId: editFields.writeId,
});
export const createOrderSchema = z.object({
  lines: shoppingLinesSchema,
  orderedAt: instantSchema,
  closesList: z.boolean().default(false),
  writeId: editFields.writeId,
});
export const cancelOrderSchema = z.object({
  productIds: z.array(idSchema).max(MAX_LINE_COUNT),
  orderedAt: instantSchema,
  writeId: editFields.writeId,
});

export const supplierFormSchema = z.object({
  name: nameSchema,
  taxId: taxIdSchema.nullish(),
  storeIds: storeIdsSchema
    .refine((storeIds) => storeIds.length > 0, describeIssue('no_supplier_store', 'must be null or name a store'))
    .nullish(),
});

const pricesSchema = createLinesSchema(
  { priceCents: amountCentsSchema, packSize: packSizeSchema.nullish(), storeId: allowNull(idSchema) },
  getPriceKey,
);

export const createSupplierSchema = supplierFormSchema.extend({
  id: idSchema,
  companyId: idSchema,
  prices: pricesSchema.default([]),
});
export const updateSupplierSchema = supplierFormSchema.extend({ prices: pricesSchema, ...editFields }).partial();

export const supplierResponseSchema = z.object({ includePrices: z.stringbool().default(true) });

export const updatePriceSchema = z.object({
  productId: idSchema,
  storeId: allowNull(idSchema),
  priceCents: amountCentsSchema.nullable(),
  packSize: packSizeSchema.nullish(),
  unit: nameSchema.optional(),
  updatedAt: instantSchema.optional(),
  basePriceCents: amountCentsSchema.nullish(),
  basePackSize: packSizeSchema.nullish(),
  writeId: editFields.writeId,
});

/** A pack size is stored with a price, so a new one needs a price that the user can edit at `supplier`. */
export function createPriceFormSchema(supplier, storedPackSize) {
  const hasEditablePrice = ({ defaultPriceCents, storePriceCents }) =>
    storePriceCents !== null || (defaultPriceCents !== null && !supplier.isUsedOutsideScope);
  return z
    .object({
      defaultPriceCents: amountCentsSchema.nullable(),
      storePriceCents: amountCentsSchema.nullable(),
      packSize: packSizeSchema.nullable(),
    })
    .refine((values) => [null, storedPackSize].includes(values.packSize) || hasEditablePrice(values), {
      ...describeIssue('pack_without_price', 'requires a price that the user can edit'),
      path: ['packSize'],
    });
}
