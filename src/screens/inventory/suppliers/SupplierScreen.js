import { mapStorePrices } from '@prumo/domain/inventory';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Screen from '../../../components/Screen';
import SyncBanners from '../../../components/SyncBanners';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectSuppliers } from '../../../state/inventory/selectors';
import MissingRecordScreen from '../MissingRecordScreen';
import NoItemsState from '../NoItemsState';
import SearchableList from '../SearchableList';
import useStockedProducts from '../useStockedProducts';
import PriceCard from './PriceCard';

/** A supplier's prices for the store's items, priced items first. */
export default function SupplierScreen({ navigation, route }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const suppliers = useSelector((state) => selectSuppliers(state, store.id));
  const products = useStockedProducts(store.id);
  const supplier = suppliers.find(({ id }) => id === route.params.supplierId);
  if (!supplier) {
    return <MissingRecordScreen title={t('suppliers.supplier')} deletedMessage={t('suppliers.deleted')} />;
  }

  const prices = mapStorePrices(supplier, store.id);
  const pricedProducts = products.records.filter(({ id }) => prices.has(id));
  const unpricedProducts = products.records.filter(({ id }) => !prices.has(id));
  const editAction = {
    icon: 'pencil-outline',
    label: t('suppliers.edit'),
    onPress: () => navigation.navigate('SupplierForm', { supplier }),
  };

  return (
    <Screen title={supplier.name} subtitle={store.name} headerActions={supplier.isUsedOutsideScope ? [] : [editAction]}>
      <SyncBanners />
      <SearchableList
        list={products}
        items={[...pricedProducts, ...unpricedProducts]}
        header={products.records.length > 0 && <AppText variant="caption">{t('suppliers.pricesHint')}</AppText>}
        renderItem={(product) => (
          <PriceCard
            product={product}
            price={prices.get(product.id)}
            onPress={() => navigation.navigate('PriceForm', { supplier, product })}
          />
        )}
        emptyState={<NoItemsState />}
      />
    </Screen>
  );
}
