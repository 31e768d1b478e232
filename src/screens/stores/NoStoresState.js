import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import SectionTitle from '../../components/SectionTitle';
import { selectDeletedStores } from '../../state/stores/selectors';
import DeletedStoreCard from './deleted/DeletedStoreCard';

/** Replaces the stores of a company where `membership` has none. An owner can create one or open a deleted one. */
export default function NoStoresState({ membership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { companyId, companyName, role } = membership;
  const isOwner = role === 'owner';
  const deletedStores = useSelector((state) => selectDeletedStores(state, companyId));

  return (
    <>
      <EmptyState
        icon="storefront-outline"
        title={t(deletedStores.length > 0 ? 'stores.picker.allDeletedTitle' : 'stores.picker.emptyTitle')}
        message={t(isOwner ? 'stores.picker.emptyOwnerMessage' : 'stores.picker.emptyMemberMessage')}
        actionLabel={t('stores.create')}
        onAction={isOwner ? () => navigation.navigate('CreateStore', { companyId, companyName }) : undefined}
      />
      {deletedStores.length > 0 && <SectionTitle>{t('stores.deleted.title')}</SectionTitle>}
      {deletedStores.map((store) => (
        <DeletedStoreCard key={store.id} store={store} />
      ))}
    </>
  );
}
