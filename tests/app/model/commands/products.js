import { MANAGER_ROLES } from '@prumo/domain/access';
import { NO_SHELF_LIVES, resolveStoreProduct } from '@prumo/domain/products';
import { selectProductRecords, selectStoreProducts } from '../../../../src/state/products/selectors';
import { createProduct, deleteProduct, editProduct } from '../../../../src/state/products/thunks';
import expectDeleted from './expectDeleted';

const NEW_VALUES = { ...NO_SHELF_LIVES, shelfLifeMinutes: 4320, unit: 'kg', minStock: 0, targetStock: 5 };
// Only these are deleted, so that the other areas keep the products that they start from.
const ADDED_GROUP_NAME = 'Novos';

/** Opens the form of one of the store's products that match `predicate`, and returns its `subject` and `values`. */
function openForm({ getState, store, openRecord }, predicate) {
  const subjects = selectStoreProducts(getState(), store.id)
    .filter(predicate)
    .map(({ id }) => ({ id: `form/${id}/${store.id}`, ...selectProductRecords(getState(), id, store.id) }));
  const subject = openRecord(subjects);
  return { subject, values: subject && resolveStoreProduct(subject.product, subject.override) };
}

async function addProduct({ dispatch, store, marker }) {
  const id = await dispatch(createProduct(store, { ...NEW_VALUES, name: marker, groupName: ADDED_GROUP_NAME }));
  return { storedSql: 'SELECT FROM products WHERE id = $1', values: [id] };
}

async function renameProduct(context) {
  const { subject, values } = openForm(context, (product) => !product.isUsedOutsideScope);
  if (!subject) return undefined;
  await context.dispatch(editProduct(subject, { ...values, name: context.marker }));
  return { previousMarker: values.name };
}

async function editStoreValues(context) {
  const { subject, values } = openForm(context, () => true);
  if (!subject) return;
  const targetStock = values.targetStock + 1 + context.drawInteger(90);
  const shelfLifeMinutes = 1440 + context.drawInteger(1440);
  await context.dispatch(editProduct(subject, { ...values, targetStock, shelfLifeMinutes }));
}

async function removeProduct(context) {
  const { subject } = openForm(
    context,
    (product) => product.groupName === ADDED_GROUP_NAME && !product.isUsedOutsideScope,
  );
  if (!subject) return undefined;
  await context.dispatch(deleteProduct(subject.product));
  return expectDeleted('products', subject.product.id);
}

export default {
  commands: [
    { type: 'product/save', roles: MANAGER_ROLES, run: addProduct },
    { type: 'product/save', roles: MANAGER_ROLES, run: renameProduct },
    { type: 'productOverride/save', roles: MANAGER_ROLES, run: editStoreValues },
    { type: 'product/delete', roles: MANAGER_ROLES, run: removeProduct },
  ],
};
