import { z } from 'zod';
import {
  createTextSchema,
  editFields,
  idSchema,
  MAX_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  nameSchema,
  pageSchema,
  quantitySchema,
} from '../validation/index.js';
import { MAX_SHELF_LIFE_MINUTES, STORAGE_METHODS } from './shelfLife.js';

// Null, which a blank form field gives, and 0 both mean that no value is set.
const convertNullToZero = (schema) => schema.nullable().transform((value) => value ?? 0);
const shelfLifeSchema = convertNullToZero(z.int().min(0).max(MAX_SHELF_LIFE_MINUTES));

const storageShelfLivesSchema = z
  .partialRecord(z.enum(STORAGE_METHODS), shelfLifeSchema)
  .transform((shelfLives) => Object.fromEntries(Object.entries(shelfLives).filter(([, minutes]) => minutes > 0)));

const overridableFields = {
  shelfLifeMinutes: shelfLifeSchema,
  storageShelfLives: storageShelfLivesSchema.optional(),
  defaultStorageMethod: z.enum(STORAGE_METHODS).nullish(),
  minStock: convertNullToZero(quantitySchema),
  targetStock: convertNullToZero(quantitySchema),
};

export const productSchema = z.object({
  name: nameSchema,
  unit: createTextSchema(MAX_UNIT_LENGTH).min(1),
  groupName: createTextSchema(MAX_NAME_LENGTH)
    .transform((text) => text || null)
    .nullish(),
  ...overridableFields,
});

export const createProductSchema = productSchema.extend({ id: idSchema, companyId: idSchema });
export const updateProductSchema = productSchema.partial().extend({
  /** With a new `unit`, clears the prices and every store's stock levels, which were in the previous unit. */
  clearsUnitValues: z.boolean().optional(),
  ...editFields,
});
export const updateStoreProductSchema = z
  .object({ ...overridableFields, isStocked: z.boolean() })
  .partial()
  .extend(editFields);
export const listExtendedOverridesSchema = pageSchema.extend({ company: idSchema });
