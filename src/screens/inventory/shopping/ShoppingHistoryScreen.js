import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import useList from '../../../hooks/useList';
import { getShoppingListsSource } from '../../../state/inventory/sources';
import ShoppingListLink from './ShoppingListLink';

export default function ShoppingHistoryScreen() {
  const { t } = useTranslation();
  const store = useActiveStore();
  const lists = useList(getShoppingListsSource(store.id));

  return (
    <Screen title={t('shopping.history')} subtitle={store.name}>
      <CardList
        list={lists}
        renderItem={(list) => <ShoppingListLink listId={list.id} pastList={list} />}
        emptyState={<EmptyState icon="cart-outline" title={t('shopping.empty')} message={t('shopping.emptyHint')} />}
      />
    </Screen>
  );
}
