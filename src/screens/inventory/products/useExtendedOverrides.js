import { listExtendedOwnChoices } from '@prumo/domain/products';
import { useSelector } from 'react-redux';
import useActiveStore from '../../../hooks/useActiveStore';
import useList from '../../../hooks/useList';
import { getExtendedOverridesSource } from '../../../state/products/sources';
import { selectCurrentVersions, selectRecordsWhere } from '../../../state/records/selectors';

/** Like `useList`, for the `{id, product, override}` with shelf lives longer than the company's. Only owners get any. */
export default function useExtendedOverrides() {
  const { companyId, role } = useActiveStore();
  const list = useList(role === 'owner' ? getExtendedOverridesSource(companyId) : null);
  const overrides = useSelector((state) => selectCurrentVersions(state, 'productOverride', list.records));
  const products = useSelector((state) => selectRecordsWhere(state, 'product', 'companyId', companyId));
  const productsById = new Map(products.map((product) => [product.id, product]));
  const records = overrides
    .map((override) => ({ id: override.id, product: productsById.get(override.productId), override }))
    .filter(({ product, override }) => product && listExtendedOwnChoices(product, override).length > 0);
  return { ...list, records };
}
