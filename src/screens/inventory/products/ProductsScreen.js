import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import useSyncedList from '../../../hooks/useSyncedList';
import { selectStoreProducts } from '../../../state/products/selectors';
import SearchableList from '../SearchableList';
import ProductCard from './ProductCard';
import useExtendedOverrides from './useExtendedOverrides';

export default function ProductsScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const products = useSyncedList(useSelector((state) => selectStoreProducts(state, store.id)));
  const extendedCount = useExtendedOverrides().records.length;
  const openForm = (product) => navigation.navigate('ProductForm', { productId: product?.id });
  const openImport = () => navigation.navigate('Import', { kind: 'products' });

  return (
    <Screen
      title={t('products.title')}
      subtitle={store.name}
      headerActions={[{ icon: 'file-table-outline', label: t('imports.title'), onPress: openImport }]}
      mainAction={<Button icon="plus" label={t('products.add')} onPress={() => openForm()} />}
    >
      <SearchableList
        list={products}
        header={
          extendedCount > 0 && (
            <Banner
              message={t('products.extended.banner', { count: extendedCount })}
              onPress={() => navigation.navigate('ExtendedShelfLives')}
            />
          )
        }
        renderItem={(product) => <ProductCard product={product} onPress={() => openForm(product)} />}
        emptyState={
          <EmptyState
            icon="food-variant"
            title={t('products.empty')}
            message={t('products.emptyHint')}
            actionLabel={t('imports.products.title')}
            onAction={openImport}
          />
        }
      />
    </Screen>
  );
}
