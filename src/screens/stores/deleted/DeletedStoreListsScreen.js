import { useTranslation } from 'react-i18next';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useList from '../../../hooks/useList';
import { getShoppingListsSource } from '../../../state/inventory/sources';
import ShoppingListCard from '../../inventory/shopping/ShoppingListCard';

export default function DeletedStoreListsScreen({ navigation, route }) {
  const { store } = route.params;
  const { t } = useTranslation();
  const lists = useList(getShoppingListsSource(store.id));

  return (
    <Screen title={t('shopping.history')} subtitle={store.name}>
      <CardList
        list={lists}
        renderItem={(list) => (
          <ShoppingListCard list={list} onPress={() => navigation.navigate('DeletedStoreList', { store, list })} />
        )}
        emptyState={<EmptyState icon="cart-outline" title={t('stores.deleted.noLists')} />}
      />
    </Screen>
  );
}
