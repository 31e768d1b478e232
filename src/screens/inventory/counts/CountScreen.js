import { isManagerRole } from '@prumo/domain/access';
import { findWeekCount, mapQuantitiesByProductId } from '@prumo/domain/inventory';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectFailedCountItem } from '../../../state/inventory/counts';
import { discardItem } from '../../../state/legacy';
import NoItemsState from '../NoItemsState';
import SearchableList from '../SearchableList';
import useWeekLabel from '../useWeekLabel';
import CountInputRow from './CountInputRow';
import CountNotice from './CountNotice';
import ReopenCountButton from './ReopenCountButton';
import SubmitCountButton from './SubmitCountButton';
import SubmittedCountRow from './SubmittedCountRow';
import useCountData from './useCountData';
import useDraftSource from './useDraftSource';

export default function CountScreen({ route }) {
  const { weekStart } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useActiveStore();
  const weekLabel = useWeekLabel(weekStart);
  const { productList, counts } = useCountData(store.id);
  const draftSource = useDraftSource(store.id, weekStart);
  const count = findWeekCount(counts, weekStart);
  const failedItem = useSelector((state) => selectFailedCountItem(state, count?.id));
  const savedQuantities = mapQuantitiesByProductId(count?.lines ?? []);
  const isSubmitted = count?.status === 'submitted';
  const CountRow = isSubmitted ? SubmittedCountRow : CountInputRow;

  function renderMainAction() {
    if (failedItem)
      return <Button label={t('count.dismissFailure')} onPress={() => dispatch(discardItem(failedItem))} />;
    if (!productList.hasData || productList.records.length === 0) return null;
    if (isSubmitted) return isManagerRole(store.role) && <ReopenCountButton count={count} />;
    return <SubmitCountButton weekStart={weekStart} products={productList.records} draftCount={count} />;
  }

  return (
    <Screen title={t('count.title')} subtitle={`${weekLabel} · ${store.name}`} mainAction={renderMainAction()}>
      <SearchableList
        list={productList}
        header={<CountNotice count={count} failedItem={failedItem} draftSource={draftSource} />}
        renderItem={(product) => (
          <CountRow
            key={product.id}
            product={product}
            savedQty={savedQuantities.get(product.id) ?? null}
            draftSource={draftSource}
          />
        )}
        emptyState={<NoItemsState />}
      />
    </Screen>
  );
}
