import { groupLinesBySupplier } from '@prumo/domain/inventory';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import OptionSheet from '../../../components/OptionSheet';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import useFeedback from '../../../hooks/useFeedback';
import { saveShoppingList } from '../../../state/inventory/shoppingLists';
import buildRecordOptions from '../../../utils/buildRecordOptions';
import MissingRecordScreen from '../MissingRecordScreen';
import useStockedProducts from '../useStockedProducts';
import useWeekLabel from '../useWeekLabel';
import ShoppingLineCard from './ShoppingLineCard';
import ShoppingListCard from './ShoppingListCard';
import SupplierGroupHeader from './SupplierGroupHeader';
import useShoppingLists from './useShoppingLists';

function buildItems(lines) {
  return groupLinesBySupplier(lines).flatMap((group) => [
    { id: `group/${group.supplierId}`, group },
    ...group.lines.map((line) => ({ id: line.productId, line })),
  ]);
}

export default function ShoppingListScreen({ navigation, route }) {
  const { listId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestConfirmation } = useFeedback();
  const store = useActiveStore();
  const lists = useShoppingLists(store);
  const products = useStockedProducts(store.id).records;
  const list = lists.records.find(({ id }) => id === listId);
  const weekLabel = useWeekLabel(list?.weekStart);
  const [isPickingProduct, setIsPickingProduct] = useState(false);
  if (!list) {
    return <MissingRecordScreen title={t('shopping.title')} deletedMessage={t('shopping.deleted')} list={lists} />;
  }

  const isOpen = list.status === 'open';
  const editLine = (line) => navigation.navigate('ShoppingLine', { list, line });

  function editProductLine(productId) {
    const { name, unit } = products.find(({ id }) => id === productId);
    editLine(
      list.lines.find((line) => line.productId === productId) ?? { productId, productName: name, unit, qty: null },
    );
  }

  async function confirmOrder() {
    const question = {
      title: t('shopping.orderTitle'),
      message: t('shopping.orderMessage'),
      confirmLabel: t('common.confirm'),
    };
    if (await requestConfirmation(question)) await dispatch(saveShoppingList(list, { status: 'ordered' }, weekLabel));
  }

  function renderItem({ group, line }) {
    if (group) return <SupplierGroupHeader group={group} isEditable={isOpen} />;
    return <ShoppingLineCard line={line} onPress={isOpen ? () => editLine(line) : undefined} />;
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
        list={{ ...lists, hasNextPage: false }}
        items={buildItems(list.lines)}
        isSingleColumn
        header={<ShoppingListCard list={list} />}
        renderItem={renderItem}
        emptyState={<EmptyState icon="cart-check" title={t('shopping.noLines')} message={t('shopping.noLinesHint')} />}
      />
      {isPickingProduct && (
        <OptionSheet
          title={t('inventory.addItem')}
          options={buildRecordOptions(products)}
          onChange={editProductLine}
          onClose={() => setIsPickingProduct(false)}
        />
      )}
    </Screen>
  );
}
