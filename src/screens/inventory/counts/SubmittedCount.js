import { getCountedQuantity, groupByProductId, isBelowMinStock, mergeProductLines } from '@prumo/domain/inventory';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import useActiveStore from '../../../hooks/useActiveStore';
import useSyncedList from '../../../hooks/useSyncedList';
import { selectCountLines } from '../../../state/inventory/selectors';
import { selectStoreProducts } from '../../../state/products/selectors';
import { selectIsGroupUnsent } from '../../../state/queue/selectors';
import CountProductList from './CountProductList';
import LateLinesBanner from './LateLinesBanner';
import SubmissionNote from './SubmissionNote';
import SubmittedCountRow from './SubmittedCountRow';

export default function SubmittedCount({ count }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const isUnsent = useSelector((state) => selectIsGroupUnsent(state, count.id));
  const linesByProductId = groupByProductId(useSelector((state) => selectCountLines(state, count.id)));
  const products = useSelector((state) => selectStoreProducts(state, store.id));
  const list = useSyncedList(products.filter(({ id, isStocked }) => isStocked || linesByProductId.has(id)));

  function renderRow(product) {
    const { line, otherLines } = mergeProductLines(linesByProductId.get(product.id) ?? []);
    const isLow = isBelowMinStock(product, getCountedQuantity(product, line));
    return <SubmittedCountRow product={product} line={line} otherLines={otherLines} isLow={isLow} />;
  }

  return (
    <CountProductList
      list={list}
      header={
        <>
          <LateLinesBanner week={count} />
          {isUnsent ? (
            <Banner icon="cloud-upload-outline" message={t('count.unsent')} />
          ) : (
            <SubmissionNote count={count} store={store} />
          )}
        </>
      }
      renderItem={renderRow}
    />
  );
}
