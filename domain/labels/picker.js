import { groupBy } from '../collections/index.js';
import { matchesSearch, sortByName } from '../input/index.js';
import { createProductDraft } from './drafts.js';

/** Sorts `products` by how many of `labels` they have, then by name. */
export function sortProductsByUsage(products, labels) {
  const labelsByProductId = groupBy(labels, (label) => label.productId);
  const countLabels = (product) => labelsByProductId.get(product.id)?.length ?? 0;
  return sortByName(products).sort((left, right) => countLabels(right) - countLabels(left));
}

const createDraftRow = (draft) => ({ id: draft.id, draft });

function listProductRows(product, drafts = []) {
  const defaultDraft = drafts.find((draft) => draft.storageMethod === product.defaultStorageMethod);
  return [
    { id: product.id, draft: defaultDraft ?? { ...createProductDraft(product), copyCount: 0 } },
    ...drafts.filter((draft) => draft !== defaultDraft).map(createDraftRow),
  ];
}

/**
 * Lists the picker's rows as `{id, draft}`: the drafts that are not of `products`, and then each product followed by
 * its other drafts. A `query` searches every product. Without one, those with a shelf life in `groupName` are listed.
 */
export function listPickerRows(products, drafts, { query, groupName }) {
  // The order of `drafts` changes with each tap, and that of the rows must not.
  const sortedDrafts = [...drafts].sort((left, right) => (left.id < right.id ? -1 : 1));
  const draftsByProductId = groupBy(sortedDrafts, (draft) => draft.productId);
  const productIds = new Set(products.map((product) => product.id));

  function isListed(product) {
    if (query) return matchesSearch(product.name, query);
    const isPrintable = product.shelfLifeMinutes > 0 || draftsByProductId.has(product.id);
    return isPrintable && (groupName === null || product.groupName === groupName);
  }
  return [
    ...sortedDrafts
      .filter((draft) => !productIds.has(draft.productId) && matchesSearch(draft.productName, query))
      .map(createDraftRow),
    ...products.filter(isListed).flatMap((product) => listProductRows(product, draftsByProductId.get(product.id))),
  ];
}
