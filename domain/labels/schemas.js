import { z } from 'zod';
import { pickFields } from '../collections/index.js';
import { getShelfLifeLimit, MAX_SHELF_LIFE_MINUTES, STORAGE_METHODS } from '../products/index.js';
import {
  allowNull,
  createTextSchema,
  dateSchema,
  describeIssue,
  editFields,
  hasUniqueIds,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  pageSchema,
  storePageSchema,
} from '../validation/index.js';
import { requireQuantityUnit, wasteFields } from '../waste/index.js';
import { countCopies } from './containers.js';
import { BATCH_ITEM_FIELD_NAMES, resolveDraft } from './drafts.js';
import { RELABEL_HANDLINGS } from './relabelling.js';

/** The limit of labels in one request, and of copies in one new print job. */
export const MAX_BATCH_LABEL_COUNT = 200;
/** The values of `handling` for a label without a source. */
export const FIRST_HANDLINGS = ['prepared', 'opened'];

export const shelfLifeSchema = z.int().positive().max(MAX_SHELF_LIFE_MINUTES);
const copyCountSchema = z.int().min(1).max(MAX_BATCH_LABEL_COUNT);
const optionalTextSchema = allowNull(createTextSchema(MAX_NAME_LENGTH).transform((text) => text || null));

const contentFields = {
  productId: allowNull(idSchema),
  productName: nameSchema,
  storageMethod: allowNull(z.enum(STORAGE_METHODS)),
  handling: z.enum([...FIRST_HANDLINGS, ...RELABEL_HANDLINGS]).optional(),
  quantity: optionalTextSchema,
  brand: optionalTextSchema,
  lot: optionalTextSchema,
  manufacturerExpiryDate: allowNull(dateSchema),
  copyCount: copyCountSchema.default(1),
};

/** The fields that a device uploads for one label. */
const labelSchema = z
  .object({
    ...contentFields,
    id: idSchema,
    preparedAt: instantSchema,
    expiresAt: instantSchema,
    printed: z.boolean(),
    sourceLabelId: idSchema.nullish(),
    sourceCopyNumber: copyCountSchema.nullish(),
  })
  .refine((label) => label.expiresAt > label.preparedAt, { error: 'must be after preparedAt', path: ['expiresAt'] })
  .refine((label) => RELABEL_HANDLINGS.includes(label.handling) === Boolean(label.sourceLabelId), {
    error: `must be ${RELABEL_HANDLINGS.join(' or ')} exactly when sourceLabelId is set`,
    path: ['handling'],
  });

const createListSchema = (itemSchema) => z.array(itemSchema).min(1).max(MAX_BATCH_LABEL_COUNT);

export const createLabelBatchSchema = z.object({
  storeId: idSchema,
  labels: createListSchema(labelSchema).refine(hasUniqueIds, 'must have distinct ids'),
  unlinksUnknownProducts: z.boolean().optional(),
});
export const createLabelSchema = labelSchema.safeExtend({ storeId: idSchema });
export const updateLabelSchema = z.object({ printed: z.literal(true) });
export const markLabelsPrintedSchema = z.object({
  storeId: idSchema,
  labels: createListSchema(z.object({ id: idSchema, printedCount: copyCountSchema })),
});

export const createLabelOutcomeSchema = requireQuantityUnit(
  z.object({
    id: idSchema,
    outcome: z.enum(['used', 'discarded']),
    copyNumber: allowNull(copyCountSchema),
    copyCount: copyCountSchema.default(MAX_BATCH_LABEL_COUNT),
    recordedAt: instantSchema.optional(),
    ...wasteFields,
  }),
);
export const createOutcomeBatchSchema = z.object({
  storeId: idSchema,
  outcomes: createListSchema(createLabelOutcomeSchema.safeExtend({ labelId: idSchema })),
});
export const undoOutcomeSchema = z.object({ undoneAt: instantSchema.optional() });

export const listLabelsSchema = storePageSchema.extend({ status: z.enum(['open', 'backlog']).optional() });
export const searchLabelsSchema = pageSchema.extend({ text: nameSchema, status: z.literal('open').optional() });
export const readBacklogSchema = z.object({ store: idSchema });
export const clearBacklogSchema = z.object({ storeId: idSchema });

const batchItemSchema = z.object(
  pickFields(
    {
      ...contentFields,
      handling: z.enum(FIRST_HANDLINGS).default('prepared'),
      shelfLifeMinutes: allowNull(shelfLifeSchema),
    },
    BATCH_ITEM_FIELD_NAMES,
  ),
);
export const savedBatchSchema = z.object({
  name: nameSchema,
  items: createListSchema(batchItemSchema).refine(
    (items) => countCopies(items) <= MAX_BATCH_LABEL_COUNT,
    describeIssue('print_job_full', `must have at most ${MAX_BATCH_LABEL_COUNT} copies`),
  ),
});
export const createSavedBatchSchema = savedBatchSchema.extend({ id: idSchema, storeId: idSchema });
export const updateSavedBatchSchema = savedBatchSchema.extend(editFields);

const EXTENSION_ISSUE = describeIssue('shelf_life_extended', "must not exceed the product's shelf life", [
  'shelfLifeMinutes',
]);

function isWithinShelfLifeLimit({ shelfLifeMinutes, storageMethod }, product) {
  return !product || shelfLifeMinutes <= getShelfLifeLimit(product, storageMethod);
}

/** Builds the schema of the fields that the user can change in `draft`, a result of `createRelabelDraft`. */
export function createRelabelSchema(draft, product) {
  return z
    .object({ shelfLifeMinutes: shelfLifeSchema, copyCount: copyCountSchema, quantity: optionalTextSchema })
    .refine(
      (fields) => draft.handling === 'portioned' || isWithinShelfLifeLimit({ ...draft, ...fields }, product),
      EXTENSION_ISSUE,
    );
}

/** Builds the schema of the label form. `product` is undefined for a name that is typed in. */
export function createDraftSchema({ product, timezone, getNow, maxCopyCount = MAX_BATCH_LABEL_COUNT }) {
  const isPreparedInPast = (draft) => !draft.preparedAt || new Date(draft.preparedAt) <= getNow();

  function isBeforeManufacturerExpiry(draft) {
    const { preparedAt, expiresAt } = resolveDraft({ ...draft, shelfLifeMinutes: 1 }, getNow(), timezone);
    return preparedAt < expiresAt;
  }

  return z
    .object({
      ...contentFields,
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
    .refine((draft) => isWithinShelfLifeLimit(draft, product), EXTENSION_ISSUE)
    .refine(
      isBeforeManufacturerExpiry,
      describeIssue('manufacturer_expired', 'must not be before preparedAt', ['manufacturerExpiryDate']),
    );
}
