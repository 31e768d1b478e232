import buildCsv from '../buildCsv';

/** Returns the CSV text of `runs` from `describeRun`, with one line per answer or unanswered task. */
export default function buildInspectionCsv({ store, runs }, { t, formatters }) {
  const formatInstant = (instant, run) => instant && formatters.formatDateTime(instant, run.timezone);
  const cellGetters = {
    store: () => store.name,
    date: ({ run }) => formatters.formatDate(run.date),
    checklist: ({ run }) => run.name,
    window: ({ run }) => run.window,
    status: ({ run }) => run.statusText,
    person: ({ run }) => run.person,
    finishedAt: ({ run }) => formatInstant(run.finishedAt, run),
    task: ({ row }) => row.taskTitle,
    answer: ({ row }) => (typeof row.value === 'number' ? row.value : row.valueText),
    unit: ({ row }) => row.unit,
    min: ({ row }) => row.min,
    max: ({ row }) => row.max,
    author: ({ row }) => row.author,
    answeredAt: ({ run, row }) => formatInstant(row.answeredAt, run),
    receivedAt: ({ run, row }) => formatInstant(row.receivedAt, run),
    location: ({ row }) => row.location,
    photo: ({ row }) => row.photoKey && t('inspection.yes'),
    annotations: ({ run, row }) => [row.annotations, ...run.annotations].filter(Boolean).join(', '),
    note: ({ row }) => row.note,
    resolution: ({ row }) => (row.hasAlert ? (row.resolution ?? t('inspection.unresolved')) : null),
  };

  const headerLine = Object.keys(cellGetters).map((column) => t(`inspection.columns.${column}`));
  const lines = runs.flatMap((run) =>
    run.rows.map((row) => Object.values(cellGetters).map((getCell) => getCell({ run, row }) ?? null)),
  );
  return buildCsv([headerLine, ...lines]);
}
