import { applyProduct, countCopies, findDraftProblem, MAX_BATCH_LABEL_COUNT } from '@prumo/domain/labels';
import { useSelector } from 'react-redux';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectDrafts } from '../../../state/labels/selectors';
import { selectStoreProductsById } from '../../../state/products/selectors';

/** Returns the active store's `drafts`, with functions that judge a draft by the store's current products. */
export default function useDrafts() {
  const { id: storeId, timezone } = useActiveStore();
  const drafts = useSelector((state) => selectDrafts(state, storeId));
  const productsById = useSelector((state) => selectStoreProductsById(state, storeId));
  return {
    drafts,
    getCurrentDraft: (draft) => applyProduct(draft, productsById.get(draft.productId)),
    findProblem: (draft, now) => findDraftProblem(draft, productsById.get(draft.productId), now, timezone),
    getMaxCopyCount: (draft) => MAX_BATCH_LABEL_COUNT - countCopies(drafts.filter(({ id }) => id !== draft.id)),
  };
}
