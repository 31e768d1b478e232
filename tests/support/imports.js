import { sendImport } from '../../dev/demo/imports.js';
import { createTeam } from './team.js';

export const listErrors = ({ errors }) =>
  errors.map(({ rowNumber, columnName, code }) => [rowNumber, columnName, code]);
export const listCounts = (report) => [report.createdCount, report.updatedCount, report.unchangedCount];

/** Creates a team with `importLines(caller, lines, options)` and `reimportExport(caller)` for imports of `kind`. */
export async function createImportTeam(server, kind) {
  const team = await createTeam(server);
  const importContent = async (caller, content, options) =>
    (await sendImport(caller, team.company, content, { kind, ...options })).body;
  const downloadExport = (caller) => caller.get(`/exports/${kind}?company=${team.company.id}`);
  return {
    ...team,
    downloadExport,
    importLines: (caller, lines, options) => importContent(caller, lines.join('\n'), options),
    reimportExport: async (caller) => importContent(caller, await downloadExport(caller), { fileName: 'export.xlsx' }),
    listEvents: async (subjectType) =>
      (await team.owner.get(`/audit-events?company=${team.company.id}&subjectType=${subjectType}`)).items,
  };
}
