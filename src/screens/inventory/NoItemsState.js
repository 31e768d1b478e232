import { isManagerRole } from '@prumo/domain/access';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import useActiveStore from '../../hooks/useActiveStore';

export default function NoItemsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAddItem = isManagerRole(useActiveStore().role);
  return (
    <EmptyState
      icon="package-variant"
      title={t('inventory.noItems')}
      message={t(canAddItem ? 'inventory.noItemsManager' : 'inventory.noItemsStaff')}
      actionLabel={t('inventory.addItem')}
      onAction={canAddItem ? () => navigation.navigate('ProductForm') : undefined}
    />
  );
}
