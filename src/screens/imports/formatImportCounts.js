const COUNT_NAMES = ['createdCount', 'updatedCount', 'unchangedCount', 'createdSupplierCount'];

/** Lists the nonzero counts of an import's report, or of its audit event, as "3 produtos novos". */
export default function formatImportCounts(t, kind, counts) {
  return COUNT_NAMES.filter((name) => counts[name] > 0).map((name) =>
    t(`imports.${kind}.${name}`, { count: counts[name] }),
  );
}
