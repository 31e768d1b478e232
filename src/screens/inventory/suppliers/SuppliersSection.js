import { isServingStore } from '@prumo/domain/inventory';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import useActiveStore from '../../../hooks/useActiveStore';
import useSyncedList from '../../../hooks/useSyncedList';
import { selectSuppliers } from '../../../state/inventory/selectors';
import HomeLayout from '../../home/HomeLayout';
import SearchableList from '../SearchableList';
import SupplierCard from './SupplierCard';

export default function SuppliersSection({ toolbar }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useActiveStore();
  const suppliers = useSyncedList(useSelector((state) => selectSuppliers(state, store.id)));

  function openSupplier(supplier) {
    if (isServingStore(supplier, store.id)) navigation.navigate('Supplier', { supplierId: supplier.id });
    else navigation.navigate('SupplierForm', { supplier });
  }

  return (
    <HomeLayout
      toolbar={toolbar}
      mainAction={<Button icon="plus" label={t('suppliers.add')} onPress={() => navigation.navigate('SupplierForm')} />}
    >
      <SearchableList
        list={suppliers}
        items={suppliers.records.filter(
          (supplier) => isServingStore(supplier, store.id) || !supplier.isUsedOutsideScope,
        )}
        renderItem={(supplier) => <SupplierCard supplier={supplier} onPress={() => openSupplier(supplier)} />}
        emptyState={<EmptyState icon="truck-outline" title={t('suppliers.empty')} message={t('suppliers.emptyHint')} />}
      />
    </HomeLayout>
  );
}
