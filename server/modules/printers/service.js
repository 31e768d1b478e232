import { runTransaction } from '../../database/pool.js';
import { findRow, lockRow } from '../../database/rows.js';
import { deleteVersioned, insertOnce, updateVersioned } from '../../database/writes.js';
import { findDefaultCandidate, setDefaultPrinter } from './queries.js';

/**
 * Runs `writePrinter(client)` and leaves the store with exactly one default printer, if it has any.
 * `isDefault` true moves the default to the written printer; false never removes it.
 */
function runPrinterWrite(pool, { storeId, isDefault }, writePrinter) {
  return runTransaction(pool, async (client) => {
    await lockRow(client, 'stores', storeId);
    const { row, isApplied } = await writePrinter(client);
    const defaultPrinter = isApplied && isDefault ? row : await findDefaultCandidate(client, storeId);
    if (defaultPrinter && !defaultPrinter.isDefault) await setDefaultPrinter(client, defaultPrinter);
    return findRow(client, 'printers', row.id);
  });
}

export function createPrinter({ pool, clock }, { companyId }, { isDefault, ...fields }) {
  return runPrinterWrite(pool, { storeId: fields.storeId, isDefault }, (client) =>
    insertOnce(client, 'printers', { ...fields, companyId, createdAt: clock.now() }),
  );
}

export function updatePrinter({ pool }, { id, storeId }, { isDefault, ...fields }) {
  return runPrinterWrite(pool, { storeId, isDefault }, (client) => updateVersioned(client, 'printers', id, fields));
}

export function deletePrinter({ pool, clock }, { id, storeId }, edit) {
  return runPrinterWrite(pool, { storeId, isDefault: false }, (client) =>
    deleteVersioned(client, 'printers', id, { ...edit, deletedAt: clock.now() }),
  );
}
