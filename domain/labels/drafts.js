// A draft is a label that is chosen but not recorded yet. Its `preparedAt` is null for "when it is printed", and its
// `shelfLifeMinutes` is null for "the product's value when it is printed".
import { pickFields } from '../collections/index.js';
import { getShelfLifeLimit, getShelfLifeMinutes, listStorageChoices, STORAGE_CHOICES } from '../products/index.js';
import { MINUTE_MS } from '../time/index.js';
import { computeExpiresAt } from './expiry.js';

/** What a saved batch keeps of a draft. The other fields differ from day to day. */
export const BATCH_ITEM_FIELD_NAMES = [
  'productId',
  'productName',
  'storageMethod',
  'handling',
  'shelfLifeMinutes',
  'quantity',
  'brand',
  'copyCount',
];

/** Lists the values that `storageMethod` can have on a label of `product`, which is undefined for a typed name. */
export function listLabelStorageChoices(product) {
  return product?.shelfLifeMinutes ? listStorageChoices(product) : STORAGE_CHOICES;
}

export function createDraft(fields) {
  return {
    productId: null,
    shelfLifeMinutes: null,
    storageMethod: null,
    handling: 'prepared',
    preparedAt: null,
    quantity: null,
    brand: null,
    lot: null,
    manufacturerExpiryDate: null,
    copyCount: 1,
    ...fields,
  };
}

export function createProductDraft(product) {
  return createDraft({ productId: product.id, productName: product.name, storageMethod: product.defaultStorageMethod });
}

/** Returns `draft` with the current name and shelf life of `product`. A typed shelf life can only be shorter. */
export function applyProduct(draft, product) {
  if (!product) return draft;
  const shelfLifeMinutes = draft.shelfLifeMinutes
    ? Math.min(draft.shelfLifeMinutes, getShelfLifeLimit(product, draft.storageMethod))
    : getShelfLifeMinutes(product, draft.storageMethod) || null;
  return { ...draft, productName: product.name, shelfLifeMinutes };
}

/** Returns the label fields, without an id, that `draft` gives at `now`. `draft` must have a `shelfLifeMinutes`. */
export function resolveDraft(draft, now, timezone) {
  // The label shows minutes, so the stored instants have no seconds either.
  const currentMinute = new Date(Math.floor(new Date(now).getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  const preparedAt = draft.preparedAt ?? currentMinute;
  const { id, batchId, shelfLifeMinutes, maxExpiresAt, ...fields } = draft;
  return { ...fields, preparedAt, expiresAt: computeExpiresAt({ ...draft, preparedAt }, timezone) };
}

/**
 * Returns why `draft` cannot be printed at `now`, or null: `product_removed`, `shelf_life_removed` or
 * `manufacturer_expired`. `product` is the store's current product, if it has one.
 */
export function findDraftProblem(draft, product, now, timezone) {
  if (draft.productId && !product?.isStocked) return 'product_removed';
  const currentDraft = applyProduct(draft, product);
  const hasShelfLife = currentDraft.shelfLifeMinutes && listLabelStorageChoices(product).includes(draft.storageMethod);
  if (!hasShelfLife) return 'shelf_life_removed';
  const { preparedAt, expiresAt } = resolveDraft(currentDraft, now, timezone);
  return expiresAt > preparedAt ? null : 'manufacturer_expired';
}

/** Returns `drafts` with `changedDrafts` last, in place of those with their ids. A draft without copies is removed. */
export function putDrafts(drafts, changedDrafts) {
  const otherDrafts = drafts.filter((draft) => !changedDrafts.some(({ id }) => id === draft.id));
  return [...otherDrafts, ...changedDrafts.filter((draft) => draft.copyCount > 0)];
}

export const convertToBatchItems = (drafts) => drafts.map((draft) => pickFields(draft, BATCH_ITEM_FIELD_NAMES));

export function createBatchDrafts(batch) {
  return batch.items.map((item, index) => createDraft({ ...item, id: `${batch.id}/${index}`, batchId: batch.id }));
}
