import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import useActiveStore from '../../../hooks/useActiveStore';
import useSyncedList from '../../../hooks/useSyncedList';
import { selectHasPendingSubmission } from '../../../state/inventory/countOperations';
import { selectShoppingLists } from '../../../state/inventory/selectors';
import HomeLayout from '../../home/HomeLayout';
import ShoppingListLink from './ShoppingListLink';

export default function ShoppingSection({ toolbar, onOpenCounts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useActiveStore();
  const lists = useSyncedList(useSelector((state) => selectShoppingLists(state, store.id)));
  const hasPendingSubmission = useSelector((state) => selectHasPendingSubmission(state, store.id));

  return (
    <HomeLayout toolbar={toolbar}>
      <CardList
        list={lists}
        header={hasPendingSubmission && <Banner variant="info" message={t('shopping.awaitingCount')} />}
        renderItem={(list) => <ShoppingListLink listId={list.id} />}
        footer={
          <Button variant="text" label={t('shopping.history')} onPress={() => navigation.navigate('ShoppingHistory')} />
        }
        emptyState={
          <EmptyState
            icon="cart-outline"
            title={t('shopping.noRecentList')}
            message={t('shopping.emptyHint')}
            actionLabel={t('shopping.openCounts')}
            onAction={onOpenCounts}
          />
        }
      />
    </HomeLayout>
  );
}
