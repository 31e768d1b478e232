import { isManagerRole } from '@prumo/domain/access';
import { getCountKey, getCountWeekStart } from '@prumo/domain/inventory';
import { addDays } from '@prumo/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import useActiveStore from '../../../hooks/useActiveStore';
import useNow from '../../../hooks/useNow';
import { selectCount } from '../../../state/inventory/selectors';
import HomeLayout from '../../home/HomeLayout';
import NoItemsState from '../NoItemsState';
import useStockedProducts from '../useStockedProducts';
import CountCard from './CountCard';

function useWeekCount(storeId, weekStart) {
  const id = getCountKey({ storeId, weekStart });
  return useSelector((state) => selectCount(state, id), shallowEqual) ?? { id, weekStart, status: 'notStarted' };
}

/** This week's count, and last week's so that a count begun on Sunday can still be finished on Monday. */
export default function CountsSection({ toolbar }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useActiveStore();
  const productList = useStockedProducts(store.id);
  const weekStart = getCountWeekStart(useNow(), store.timezone);
  const currentCount = useWeekCount(store.id, weekStart);
  const previousCount = useWeekCount(store.id, addDays(weekStart, -7));
  const hasProducts = productList.records.length > 0;
  const openCount = (count) => navigation.navigate('InventoryCount', { weekStart: count.weekStart });

  const items = [{ sectionTitle: t('count.thisWeek') }, currentCount];
  if (previousCount.status !== 'notStarted') items.push({ sectionTitle: t('count.lastWeek') }, previousCount);

  return (
    <HomeLayout
      toolbar={toolbar}
      mainAction={
        hasProducts && <Button label={t(`count.open.${currentCount.status}`)} onPress={() => openCount(currentCount)} />
      }
    >
      <CardList
        list={productList}
        items={hasProducts ? items : []}
        isSingleColumn
        renderItem={(count) => (
          <CountCard count={count} products={productList.records} onPress={() => openCount(count)} />
        )}
        emptyState={<NoItemsState />}
        footer={
          hasProducts && (
            <View>
              <Button
                variant="text"
                label={t('count.history')}
                onPress={() => navigation.navigate('CountHistory', { store })}
              />
              {isManagerRole(store.role) && (
                <Button
                  variant="text"
                  label={t('count.manageProducts')}
                  onPress={() => navigation.navigate('Products')}
                />
              )}
            </View>
          )
        }
      />
    </HomeLayout>
  );
}
