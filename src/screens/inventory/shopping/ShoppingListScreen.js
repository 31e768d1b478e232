import { mapByProductId } from '@prumo/domain/inventory';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import OptionSheet from '../../../components/OptionSheet';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import useFeedback from '../../../hooks/useFeedback';
import useSyncedList from '../../../hooks/useSyncedList';
import { selectShoppingLists } from '../../../state/inventory/selectors';
import { orderLines } from '../../../state/inventory/shoppingLists';
import buildRecordOptions from '../../../utils/buildRecordOptions';
import LateLinesBanner from '../counts/LateLinesBanner';
import MissingRecordScreen from '../MissingRecordScreen';
import useStockedProducts from '../useStockedProducts';
import useWeekLabel from '../useWeekLabel';
import buildListItems from './buildListItems';
import ShoppingLineCard from './ShoppingLineCard';
import ShoppingListCard from './ShoppingListCard';
import SupplierGroupHeader from './SupplierGroupHeader';
import usePricedList from './usePricedList';

export default function ShoppingListScreen({ navigation, route }) {
  const { listId, pastList } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestConfirmation } = useFeedback();
  const store = useActiveStore();
  const products = useStockedProducts(store.id).records;
  const currentList = usePricedList(listId);
  const [latestList] = useSelector((state) => selectShoppingLists(state, store.id));
  const list = currentList ?? pastList;
  const itemList = useSyncedList(buildListItems(list?.lines ?? []));
  const weekLabel = useWeekLabel(list?.weekStart);
  const [isPickingProduct, setIsPickingProduct] = useState(false);
  if (!list) {
    return <MissingRecordScreen title={t('shopping.title')} deletedMessage={t('shopping.deleted')} />;
  }

  const isOpen = currentList?.status === 'open';
  const openLines = list.lines.filter((line) => !line.isOrdered);
  const linesByProductId = mapByProductId(list.lines);
  const openCount = () => navigation.navigate('InventoryCount', { weekStart: list.weekStart });

  function editProductLine(productId) {
    const product = products.find(({ id }) => id === productId);
    navigation.navigate('ShoppingLine', { list, product, line: linesByProductId.get(productId) });
  }

  async function confirmOrder() {
    const confirmation = {
      title: t('shopping.orderTitle'),
      message: t('shopping.orderMessage'),
      confirmLabel: t('common.confirm'),
    };
    if (await requestConfirmation(confirmation)) {
      await dispatch(orderLines(list, openLines, { closesList: true, weekLabel }));
    }
  }

  function renderItem({ group, line }) {
    if (group) return <SupplierGroupHeader store={store} list={list} group={group} isEditable={isOpen} />;
    return (
      <ShoppingLineCard
        line={line}
        onPress={isOpen && !line.isOrdered ? () => editProductLine(line.productId) : undefined}
      />
    );
  }

  return (
    <Screen
      title={t('shopping.title')}
      subtitle={store.name}
      headerActions={
        isOpen ? [{ icon: 'plus', label: t('inventory.addItem'), onPress: () => setIsPickingProduct(true) }] : []
      }
      mainAction={
        isOpen && list.lines.length > 0 && <Button label={t('shopping.markOrdered')} onPress={confirmOrder} />
      }
    >
      <CardList
        list={itemList}
        isSingleColumn
        header={
          <>
            <ShoppingListCard list={list} />
            {list.status === 'recounting' && <Banner message={t('shopping.recountingNotice')} onPress={openCount} />}
            {isOpen && latestList?.id !== listId && <Banner message={t('shopping.newerListNotice')} />}
            {isOpen && <LateLinesBanner week={list} onPress={openCount} />}
            {isOpen && openLines.length > 0 && <AppText variant="caption">{t('shopping.sendHint')}</AppText>}
          </>
        }
        renderItem={renderItem}
        emptyState={<EmptyState icon="cart-check" title={t('shopping.noLines')} message={t('shopping.noLinesHint')} />}
      />
      {isPickingProduct && (
        <OptionSheet
          title={t('inventory.addItem')}
          options={buildRecordOptions(products.filter(({ id }) => !linesByProductId.get(id)?.isOrdered))}
          onChange={editProductLine}
          onClose={() => setIsPickingProduct(false)}
        />
      )}
    </Screen>
  );
}
