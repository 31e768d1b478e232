import { runTransaction } from '../../database/pool.js';
import { deleteVersioned, insertOnce, updateVersioned } from '../../database/writes.js';
import { requireCompanyProducts } from '../products/service.js';

/** Checks the products of `items`, and returns `items` as the value of a jsonb column. */
async function prepareItems(client, companyId, items) {
  const productIds = items.flatMap((item) => item.productId ?? []);
  await requireCompanyProducts(client, companyId, productIds);
  return JSON.stringify(items);
}

export function createSavedBatch({ pool }, { companyId }, fields) {
  return runTransaction(pool, async (client) => {
    const items = await prepareItems(client, companyId, fields.items);
    return (await insertOnce(client, 'label_batches', { ...fields, companyId, items })).row;
  });
}

export function updateSavedBatch({ pool }, { id, companyId }, edit) {
  return runTransaction(pool, async (client) => {
    const items = await prepareItems(client, companyId, edit.items);
    return (await updateVersioned(client, 'label_batches', id, { ...edit, items })).row;
  });
}

export function deleteSavedBatch({ pool, clock }, { id }, edit) {
  return runTransaction(pool, (client) =>
    deleteVersioned(client, 'label_batches', id, { ...edit, deletedAt: clock.now() }),
  );
}
