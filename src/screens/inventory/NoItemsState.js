import { isManagerRole } from '@prumo/domain/access';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import useActiveStore from '../../hooks/useActiveStore';
import { selectRecords } from '../../state/legacy';
import { getProductsSource } from '../../state/products/sources';

export default function NoItemsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useActiveStore();
  const canAddItem = isManagerRole(store.role);
  // A product that only other stores use is turned on in Products; a blank form would duplicate it.
  const hasCompanyProducts = useSelector((state) => selectRecords(state, getProductsSource(store.id)).length > 0);

  return (
    <EmptyState
      icon="package-variant"
      title={t('inventory.noItems')}
      message={t(canAddItem ? 'inventory.noItemsManager' : 'inventory.noItemsStaff')}
      actionLabel={t('inventory.addItem')}
      onAction={canAddItem ? () => navigation.navigate(hasCompanyProducts ? 'Products' : 'ProductForm') : undefined}
    />
  );
}
