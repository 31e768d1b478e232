import { z } from 'zod';
import { idSchema } from '../validation/index.js';

export const IMPORT_KINDS = ['products', 'members'];
export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const importQuerySchema = z.object({ company: idSchema, mode: z.enum(['preview', 'apply']) });

/** Tells whether applying the import that `report` describes would save anything. */
export function hasImportChanges({ createdCount, updatedCount, createdSupplierCount }) {
  return createdCount + updatedCount + createdSupplierCount > 0;
}
