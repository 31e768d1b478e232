// Thawing, freezing or portioning closes a container of the source label and starts a label with that `handling`.
import { pickFields } from '../collections/index.js';
import { getShelfLifeMinutes, MAX_SHELF_LIFE_MINUTES } from '../products/index.js';
import { createDraft } from './drafts.js';

export const RELABEL_HANDLINGS = ['thawed', 'frozen', 'portioned'];

const STORAGE_METHODS_BY_HANDLING = { thawed: 'thawing', frozen: 'frozen' };

/** Lists what can be done to a container of `source` at the ISO instant `now`. Thawed food is never frozen again. */
export function listRelabelHandlings({ storageMethod, expiresAt }, now) {
  const isAllowed = {
    thawed: ['frozen', null].includes(storageMethod),
    frozen: !['frozen', 'thawing'].includes(storageMethod),
    portioned: true,
  };
  return expiresAt > now ? RELABEL_HANDLINGS.filter((handling) => isAllowed[handling]) : [];
}

/** Returns the fields that the new label takes from `source`. Only freezing has no `maxExpiresAt`. */
export function getInheritedFields(source, handling) {
  return {
    ...pickFields(source, ['productId', 'productName', 'brand', 'lot', 'manufacturerExpiryDate']),
    storageMethod: STORAGE_METHODS_BY_HANDLING[handling] ?? source.storageMethod,
    maxExpiresAt: handling === 'frozen' ? null : source.expiresAt,
  };
}

/** Builds the draft of the new label. A portion keeps the expiry of `source`. `product` can be undefined. */
export function createRelabelDraft(source, handling, product) {
  const fields = { ...getInheritedFields(source, handling), handling };
  if (handling === 'portioned') return createDraft({ ...fields, shelfLifeMinutes: MAX_SHELF_LIFE_MINUTES });

  const shelfLifeMinutes = (product && getShelfLifeMinutes(product, fields.storageMethod)) || null;
  return createDraft({ ...fields, shelfLifeMinutes, quantity: source.quantity });
}
