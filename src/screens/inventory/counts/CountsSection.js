import { isManagerRole } from '@prumo/domain/access';
import { findWeekCount, getCountWeekStart } from '@prumo/domain/inventory';
import { addDays } from '@prumo/domain/time';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import useActiveStore from '../../../hooks/useActiveStore';
import useNow from '../../../hooks/useNow';
import { selectRecords } from '../../../state/legacy';
import HomeLayout from '../../home/HomeLayout';
import NoItemsState from '../NoItemsState';
import CountCard from './CountCard';
import useCountData from './useCountData';
import useDraftSource from './useDraftSource';

function useWeek(storeId, weekStart, counts) {
  const draftSource = useDraftSource(storeId, weekStart);
  const isFocused = useIsFocused();
  // This tab stays mounted under the count screen, and must not render again on each keystroke there.
  const draftRecords = useSelector(
    (state) => selectRecords(state, draftSource),
    (previous, next) => previous === next || !isFocused,
  );
  const count = findWeekCount(counts, weekStart);
  const status = count?.status ?? (draftRecords.length > 0 ? 'draft' : 'notStarted');
  return { id: weekStart, weekStart, count, draftRecords, status };
}

/** This week's count, and last week's so that a count begun on Sunday can still be finished on Monday. */
export default function CountsSection({ toolbar }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useActiveStore();
  const { productList, counts } = useCountData(store.id);
  const weekStart = getCountWeekStart(useNow(), store.timezone);
  const currentWeek = useWeek(store.id, weekStart, counts);
  const previousWeek = useWeek(store.id, addDays(weekStart, -7), counts);
  const hasProducts = productList.hasData && productList.records.length > 0;
  const openCount = (week) => navigation.navigate('InventoryCount', { weekStart: week.weekStart });

  const items = [{ sectionTitle: t('count.thisWeek') }, currentWeek];
  if (previousWeek.status !== 'notStarted') items.push({ sectionTitle: t('count.lastWeek') }, previousWeek);

  return (
    <HomeLayout
      toolbar={toolbar}
      mainAction={
        hasProducts && <Button label={t(`count.open.${currentWeek.status}`)} onPress={() => openCount(currentWeek)} />
      }
    >
      <CardList
        list={productList}
        items={hasProducts ? items : []}
        isSingleColumn
        renderItem={(week) => <CountCard week={week} products={productList.records} onPress={() => openCount(week)} />}
        emptyState={<NoItemsState />}
        footer={
          hasProducts &&
          isManagerRole(store.role) && (
            <Button variant="text" label={t('count.manageProducts')} onPress={() => navigation.navigate('Products')} />
          )
        }
      />
    </HomeLayout>
  );
}
