import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';

/** Stands in for the stores of a company where `membership` has none. Only an owner can create one. */
export default function NoStoresState({ membership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { companyId, companyName, role } = membership;
  const isOwner = role === 'owner';

  return (
    <EmptyState
      icon="storefront-outline"
      title={t('stores.picker.emptyTitle')}
      message={t(isOwner ? 'stores.picker.emptyOwnerMessage' : 'stores.picker.emptyMemberMessage')}
      actionLabel={t('stores.create')}
      onAction={isOwner ? () => navigation.navigate('CreateStore', { companyId, companyName }) : undefined}
    />
  );
}
