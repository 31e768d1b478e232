import { sortByName } from '@prumo/domain/input';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import useActiveStore from '../../../hooks/useActiveStore';
import useList from '../../../hooks/useList';
import { getProductsSource } from '../../../state/products/sources';
import SearchableList from '../SearchableList';
import ProductCard from './ProductCard';

export default function ProductsScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const products = useList(getProductsSource(store.id));
  const sortedProducts = useMemo(() => sortByName(products.records), [products.records]);
  const openForm = (product) => navigation.navigate('ProductForm', { product });

  return (
    <Screen
      title={t('products.title')}
      subtitle={store.name}
      mainAction={<Button icon="plus" label={t('products.add')} onPress={() => openForm()} />}
    >
      <SearchableList
        list={products}
        items={sortedProducts}
        renderItem={(product) => <ProductCard product={product} onPress={() => openForm(product)} />}
        emptyState={<EmptyState icon="food-variant" title={t('products.empty')} message={t('products.emptyHint')} />}
      />
    </Screen>
  );
}
