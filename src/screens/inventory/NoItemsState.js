import { isManagerRole } from '@prumo/domain/access';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import useActiveStore from '../../hooks/useActiveStore';
import { selectStoreProducts } from '../../state/products/selectors';

export default function NoItemsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useActiveStore();
  const canAddItem = isManagerRole(store.role);
  // A product that only other stores use is turned on in Products; a blank form would duplicate it.
  const hasCompanyProducts = useSelector((state) => selectStoreProducts(state, store.id).length > 0);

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
