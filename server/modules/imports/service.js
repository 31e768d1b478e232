import { randomUUID } from 'node:crypto';
import { pickFields } from '@prumo/domain/collections';
import { hasImportChanges } from '@prumo/domain/imports';
import { createCompanyQueues } from '../../http/companyQueues.js';
import { insertAuditEvent } from '../audit/queries.js';
import { runMemberTransaction } from '../members/guards.js';
import { memberImporter } from './memberImporter.js';
import { productImporter } from './productImporter.js';
import { buildReport } from './report.js';
import { parseSpreadsheetInWorker, writeWorkbookInWorker } from './spreadsheets/runInWorker.js';

const IMPORTERS = { products: productImporter, members: memberImporter };

// A company's files take turns, so they hold one database connection and one position in the worker's queue.
const runInCompanyQueue = createCompanyQueues({ taskName: 'imports and exports', maxRunning: 1, maxWaiting: 10 });

async function planUpload(client, member, upload) {
  const importer = IMPORTERS[upload.kind];
  const records = await importer.loadRecords(client, member);
  const plan = await importer.planImport(records, upload.file.rows);
  return { plan, report: buildReport(upload, plan, records.stores) };
}

/** Plans under the company's lock, so that a concurrent replay finds the records that this one created. */
function applyUpload(dependencies, membership, upload) {
  const importer = IMPORTERS[upload.kind];
  return runMemberTransaction(dependencies.pool, membership, async (client, member) => {
    await importer.lockRecords?.(client, member.companyId);
    const { plan, report } = await planUpload(client, member, upload);
    if (report.errorCount > 0) return report;
    if (!hasImportChanges(report)) return { ...report, isApplied: true };

    const now = dependencies.clock.now();
    const items = plan.items.filter(({ status }) => status !== 'unchanged');
    const result = await importer.savePlan({ dependencies, client, member, now }, { ...plan, items });
    await insertAuditEvent(client, member, {
      subjectType: 'import',
      subjectId: randomUUID(),
      action: upload.kind,
      details: pickFields(report, ['createdCount', 'updatedCount', 'unchangedCount', 'createdSupplierCount']),
      createdAt: now,
    });
    return { ...report, ...result, isApplied: true };
  });
}

/** Previews or applies an uploaded file. Applying saves all of it, or nothing if it has an error. */
export function importFile(dependencies, member, { kind, mode, locale, bytes, fileName }) {
  return runInCompanyQueue(member.companyId, async () => {
    const upload = { kind, locale, file: await parseSpreadsheetInWorker({ kind, bytes, fileName }) };
    if (mode === 'apply') return applyUpload(dependencies, member, upload);
    return (await planUpload(dependencies.pool, member, upload)).report;
  });
}

/** Returns the bytes of a workbook that `importFile` accepts. */
export function exportFile({ pool }, member, { kind, locale }) {
  return runInCompanyQueue(member.companyId, async () =>
    writeWorkbookInWorker({ kind, locale, records: await IMPORTERS[kind].loadRecords(pool, member) }),
  );
}
