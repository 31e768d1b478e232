import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { pickFields } from '@prumo/domain/collections';
import { hasImportChanges } from '@prumo/domain/imports';
import { createCompanyQueues } from '../../http/companyQueues.js';
import { insertAuditEvent } from '../audit/queries.js';
import { runMemberTransaction } from '../members/guards.js';
import { memberImporter } from './memberImporter.js';
import { productImporter } from './productImporter.js';
import { createReportBuilder } from './report.js';
import { parseSpreadsheetInWorker, writeWorkbookInWorker } from './spreadsheets/runInWorker.js';

const IMPORTERS = { products: productImporter, members: memberImporter };

// A company's files take turns, so they hold one database connection and one position in the worker's queue.
const runInCompanyQueue = createCompanyQueues({ taskName: 'imports and exports', maxRunning: 1, maxWaiting: 10 });

/** Rolls back what an import saved before it reached a row with an error. */
class InvalidImportError extends Error {
  constructor(report) {
    super(`The import has ${report.errorCount} errors`);
    this.report = report;
  }
}

/** Returns the report of `upload`. Until the first error, it passes each plan to the optional `savePlan`. */
async function planUpload(client, member, upload, savePlan) {
  const importer = IMPORTERS[upload.kind];
  const records = await importer.loadRecords(client, member);
  const reportBuilder = createReportBuilder(upload, records.stores);
  // The stream reads ahead, so the next plan is computed while PostgreSQL stores this one.
  for await (const plan of Readable.from(importer.generatePlans(records, upload.file.rows))) {
    reportBuilder.addPlan(plan);
    if (!reportBuilder.hasErrors()) await savePlan?.(plan);
  }
  return reportBuilder.buildReport();
}

async function saveUpload(dependencies, client, member, upload) {
  const importer = IMPORTERS[upload.kind];
  const now = dependencies.clock.now();
  const result = {};
  await importer.lockRecords?.(client, member.companyId);
  const report = await planUpload(client, member, upload, async (plan) => {
    const items = plan.items.filter(({ status }) => status !== 'unchanged');
    Object.assign(result, await importer.savePlan({ dependencies, client, member, now }, { ...plan, items }));
  });
  if (report.errorCount > 0) throw new InvalidImportError(report);
  if (!hasImportChanges(report)) return { ...report, isApplied: true };

  await insertAuditEvent(client, member, {
    subjectType: 'import',
    subjectId: randomUUID(),
    action: upload.kind,
    details: pickFields(report, ['createdCount', 'updatedCount', 'unchangedCount', 'createdSupplierCount']),
    createdAt: now,
  });
  return { ...report, ...result, isApplied: true };
}

/** Plans under the company's lock, so that a concurrent replay finds the records that this one created. */
async function applyUpload(dependencies, membership, upload) {
  try {
    return await runMemberTransaction(dependencies.pool, membership, (client, member) =>
      saveUpload(dependencies, client, member, upload),
    );
  } catch (error) {
    if (error instanceof InvalidImportError) return error.report;
    throw error;
  }
}

/** Previews or applies an uploaded file. Applying saves all of it, or nothing if it has an error. */
export function importFile(dependencies, member, { kind, mode, locale, bytes, fileName }) {
  return runInCompanyQueue(member.companyId, async () => {
    const upload = { kind, locale, file: await parseSpreadsheetInWorker({ kind, bytes, fileName }) };
    if (mode === 'apply') return applyUpload(dependencies, member, upload);
    return planUpload(dependencies.pool, member, upload);
  });
}

/** Returns the bytes of a workbook that `importFile` accepts. */
export function exportFile({ pool }, member, { kind, locale }) {
  return runInCompanyQueue(member.companyId, async () =>
    writeWorkbookInWorker({ kind, locale, records: await IMPORTERS[kind].loadRecords(pool, member) }),
  );
}
