import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectHasUnsentCount } from '../../../state/inventory/counts';
import HomeLayout from '../../home/HomeLayout';
import ShoppingListCard from './ShoppingListCard';
import useShoppingLists from './useShoppingLists';

export default function ShoppingSection({ toolbar, onOpenCounts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useActiveStore();
  const lists = useShoppingLists(store);
  const hasUnsentCount = useSelector((state) => selectHasUnsentCount(state, store.id));

  return (
    <HomeLayout toolbar={toolbar}>
      <CardList
        list={lists}
        header={hasUnsentCount && <Banner variant="info" message={t('shopping.awaitingCount')} />}
        renderItem={(list) => (
          <ShoppingListCard list={list} onPress={() => navigation.navigate('ShoppingList', { listId: list.id })} />
        )}
        emptyState={
          <EmptyState
            icon="cart-outline"
            title={t('shopping.empty')}
            message={t('shopping.emptyHint')}
            actionLabel={t('shopping.openCounts')}
            onAction={onOpenCounts}
          />
        }
      />
    </HomeLayout>
  );
}
