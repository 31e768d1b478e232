import {
  applyCompanyEdit,
  createOverride,
  EMPTY_OVERRIDE,
  getOverrideId,
  normalizeShelfLives,
  resolveStoreProduct,
} from '@prumo/domain/products';
import { describeShelfLives } from '../../utils/formatShelfLife';
import defineRecordOperations from '../queue/defineRecordOperations';

function describeValues(product, { t, formatters }) {
  return {
    [t('products.minStock')]: formatters.formatNumber(product.minStock),
    [t('products.targetStock')]: formatters.formatNumber(product.targetStock),
    [t('shelfLife.label')]: describeShelfLives(t, product),
  };
}

/** Predicts what a product's save does to the overrides of `payload.storeIds`, the author's stores. */
function applyToOverrides(records, previousProduct, { id, isNew, storeIds = [], fields }) {
  const product = records.get('product', id);
  for (const storeId of storeIds) {
    const override = records.get('productOverride', getOverrideId(id, storeId));
    if (override && previousProduct) {
      const editedProduct = { ...product, ...normalizeShelfLives(product) };
      records.put('productOverride', applyCompanyEdit(override, previousProduct, editedProduct, fields));
    } else if (isNew && !product.isStockedByDefault) {
      records.insert('productOverride', { ...createOverride(id, storeId), isStocked: true });
    }
  }
}

export const productOperations = defineRecordOperations({
  recordType: 'product',
  collectionPath: '/products',
  labelKey: 'uploads.product',
  applySideEffects(records, previousProduct, payload) {
    applyToOverrides(records, previousProduct, payload);
    payload.clearedPriceIds?.forEach((id) => records.delete('supplierPrice', id));
  },
  describeFields: (product, context) => ({
    [context.t('common.name')]: product.name,
    [context.t('products.unit')]: product.unit,
    [context.t('products.group')]: product.groupName,
    ...describeValues(product, context),
  }),
});

export const overrideOperations = defineRecordOperations({
  recordType: 'productOverride',
  getRecordPath: ({ productId, storeId }) => `/products/${productId}/stores/${storeId}`,
  labelKey: 'uploads.productOverride',
  // A store's first save creates its override.
  applySideEffects(records, previousOverride, { id, productId, storeId }) {
    records.put('productOverride', { ...EMPTY_OVERRIDE, ...records.get('productOverride', id), productId, storeId });
  },
  describeFields(override, context) {
    const product = context.getRecord('product', override.productId);
    if (!product) return {};
    const storeProduct = resolveStoreProduct(product, override);
    return {
      [context.t('products.isStocked')]: context.formatters.formatBoolean(storeProduct.isStocked),
      ...describeValues(storeProduct, context),
    };
  },
});
