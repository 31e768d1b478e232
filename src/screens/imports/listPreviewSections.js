import formatChange from '../../utils/formatChange';

function describeError(t, { rowNumber, columnName, code, details }) {
  const message = t([`imports.errors.${code}`, `validation.${code}`], { replace: details });
  return {
    title: [t('imports.rowNumber', { rowNumber }), columnName].filter(Boolean).join(' · '),
    lines: [details.storeName ? `${details.storeName}: ${message}` : message],
    stripe: 'late',
  };
}

function describeItem(context, { name, unit, email, status, changes, changeCount }) {
  const isCreated = status === 'created';
  const changeLines = changes.map(({ storeName, supplierName, ...change }) =>
    [storeName, supplierName, formatChange(context, change, { isCreated })].filter(Boolean).join(' · '),
  );
  const unlistedCount = changeCount - changes.length;
  return {
    title: unit ? `${name} (${unit})` : name,
    lines: [email, ...changeLines, unlistedCount > 0 && context.t('imports.unlisted', { total: unlistedCount })].filter(
      Boolean,
    ),
    stripe: isCreated ? 'done' : 'pending',
  };
}

/** Lists the sections of an import's preview as `{title, totalCount, rows}`. A row is `{id, title, lines, stripe}`. */
export default function listPreviewSections(context, report) {
  const { t } = context;
  const describeItems = (status) =>
    report.items.filter((item) => item.status === status).map((item) => describeItem(context, item));
  const supplierRows = report.createdSupplierNames.map((title) => ({ title, lines: [], stripe: 'done' }));
  return [
    { name: 'errors', totalCount: report.errorCount, rows: report.errors.map((error) => describeError(t, error)) },
    { name: 'updated', totalCount: report.updatedCount, rows: describeItems('updated') },
    { name: 'suppliers', totalCount: report.createdSupplierCount, rows: supplierRows },
    { name: 'created', totalCount: report.createdCount, rows: describeItems('created') },
  ].map(({ name, totalCount, rows }) => ({
    title: t(`imports.sections.${name}`),
    totalCount,
    rows: rows.map((row, index) => ({ ...row, id: `${name}/${index}` })),
  }));
}
