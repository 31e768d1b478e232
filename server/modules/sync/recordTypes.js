import { correctiveActionRecordTypes } from '../correctiveActions/records.js';
import { documentRecordTypes } from '../documents/records.js';
import { equipmentRecordTypes } from '../equipment/records.js';
import { financeRecordTypes } from '../finance/records.js';
import { invoiceRecordTypes } from '../invoices/records.js';
import { inventoryRecordTypes } from '../inventory/records.js';
import { labelBatchRecordTypes } from '../labelBatches/records.js';
import { labelRecordTypes } from '../labels/records.js';
import { memberRecordTypes } from '../members/records.js';
import { alertRecordTypes } from '../monitoring/records.js';
import { notificationRecordTypes } from '../notifications/records.js';
import { printerRecordTypes } from '../printers/records.js';
import { productRecordTypes } from '../products/records.js';
import { routineRecordTypes } from '../routines/records.js';
import { runRecordTypes } from '../runs/records.js';
import { scheduleRecordTypes } from '../schedules/records.js';
import { storeRecordTypes } from '../stores/records.js';
import { supplierRecordTypes } from '../suppliers/records.js';
import { templateRecordTypes } from '../templates/records.js';
import { wasteRecordTypes } from '../waste/records.js';

/**
 * The working set, in download order. Each record type has:
 * - `type`: its name in `GET /sync` and in the migration's `sync.track_changes` calls.
 * - `roles`: the roles that receive it.
 * - `buildIdsSql(scope, member)`: SQL that selects the `id`, and nothing else, of each record in the member's working
 *   set. `scope` holds SQL parameters: `companyId`, `userId`, `role`, `storeIds` and `date`. A later `date` may only
 *   remove ids.
 * - `loadRecords(client, ids, member)`: those records, each with its `id`. No field may depend on the current time.
 * - `ignoresStoreFilter?`: `?stores` does not narrow `scope.storeIds`. It always narrows `scope.filteredStoreIds`.
 * - `includesDeletedStores?`: an owner's `scope.storeIds` includes the deleted stores.
 */
export const RECORD_TYPES = [
  ...storeRecordTypes,
  ...memberRecordTypes,
  ...templateRecordTypes,
  ...equipmentRecordTypes,
  ...routineRecordTypes,
  ...scheduleRecordTypes,
  ...runRecordTypes,
  ...alertRecordTypes,
  ...correctiveActionRecordTypes,
  ...documentRecordTypes,
  ...productRecordTypes,
  ...supplierRecordTypes,
  ...inventoryRecordTypes,
  ...printerRecordTypes,
  ...labelRecordTypes,
  ...labelBatchRecordTypes,
  ...wasteRecordTypes,
  ...notificationRecordTypes,
  ...financeRecordTypes,
  ...invoiceRecordTypes,
];
