import { z } from 'zod';
import { MAX_SHELF_LIFE_MINUTES, STORAGE_METHODS } from '../products/index.js';
import {
  allowNull,
  createTextSchema,
  dateSchema,
  describeIssue,
  hasUniqueIds,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  storePageSchema,
} from '../validation/index.js';
import { getShelfLifeMinutes, resolveDraft } from './drafts.js';

/** The limit of labels in one request, and of copies in one new print job. */
export const MAX_BATCH_LABEL_COUNT = 200;

export const shelfLifeSchema = z.int().positive().max(MAX_SHELF_LIFE_MINUTES);
const copyCountSchema = z.int().min(1).max(MAX_BATCH_LABEL_COUNT);
const optionalTextSchema = allowNull(createTextSchema(MAX_NAME_LENGTH).transform((text) => text || null));

const contentFields = {
  productId: allowNull(idSchema),
  productName: nameSchema,
  storageMethod: allowNull(z.enum(STORAGE_METHODS)),
  quantity: optionalTextSchema,
  brand: optionalTextSchema,
  lot: optionalTextSchema,
  manufacturerExpiryDate: allowNull(dateSchema),
  copyCount: copyCountSchema.default(1),
};

/** The fields that a phone uploads for one label. */
const labelSchema = z
  .object({
    ...contentFields,
    id: idSchema,
    preparedAt: instantSchema,
    expiresAt: instantSchema,
    printed: z.boolean(),
  })
  .refine((label) => label.expiresAt > label.preparedAt, { error: 'must be after preparedAt', path: ['expiresAt'] });

export const createLabelBatchSchema = z.object({
  storeId: idSchema,
  labels: z.array(labelSchema).min(1).max(MAX_BATCH_LABEL_COUNT).refine(hasUniqueIds, 'must have distinct ids'),
});
export const createLabelSchema = labelSchema.safeExtend({ storeId: idSchema });
export const updateLabelSchema = z.object({ printed: z.literal(true) });

export const createLabelOutcomeSchema = z.object({
  id: idSchema,
  outcome: z.enum(['used', 'discarded']),
  copyCount: copyCountSchema.default(MAX_BATCH_LABEL_COUNT),
  recordedAt: instantSchema.optional(),
});

export const listLabelsSchema = storePageSchema.extend({ status: z.literal('open').optional() });

/** Builds the schema of the label form. `product` is undefined for a name that is typed in. */
export function createDraftSchema({ product, timezone, getNow, maxCopyCount = MAX_BATCH_LABEL_COUNT }) {
  const isPreparedInPast = (draft) => !draft.preparedAt || new Date(draft.preparedAt) <= getNow();

  function isWithinProductShelfLife(draft) {
    const limitMinutes = product && getShelfLifeMinutes(product, draft.storageMethod);
    return !limitMinutes || draft.shelfLifeMinutes <= limitMinutes;
  }

  function isBeforeManufacturerExpiry(draft) {
    const { preparedAt, expiresAt } = resolveDraft({ ...draft, shelfLifeMinutes: 1 }, getNow(), timezone);
    return preparedAt < expiresAt;
  }

  return z
    .object({
      ...contentFields,
      id: idSchema,
      copyCount: z
        .int()
        .min(1)
        .refine(
          (copyCount) => copyCount <= maxCopyCount,
          describeIssue('print_job_full', `must be at most ${maxCopyCount}`),
        ),
      shelfLifeMinutes: shelfLifeSchema,
      preparedAt: allowNull(instantSchema),
    })
    .refine(isPreparedInPast, describeIssue('future_preparation', 'must not be in the future', ['preparedAt']))
    .refine(
      isWithinProductShelfLife,
      describeIssue('shelf_life_extended', "must not exceed the product's shelf life", ['shelfLifeMinutes']),
    )
    .refine(
      isBeforeManufacturerExpiry,
      describeIssue('manufacturer_expired', 'must not be before preparedAt', ['manufacturerExpiryDate']),
    );
}

/** Returns the label id in the text of a scanned QR code, or null when the code is not a label's. */
export function parseLabelQrCode(text) {
  return idSchema.safeParse(text).data ?? null;
}
