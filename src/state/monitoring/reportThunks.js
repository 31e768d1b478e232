// `localization` is `{t, formatters}`, with the formatters of `useEvidenceFormatters`.
// `onProgress({stage, doneCount, totalCount})` reports the stages records, photos and file.
// Once `signal` is aborted, no further request is made and nothing is shared.
import { countPeriodDays, MAX_THUMBNAILS_PER_REQUEST, listReportPhotoKeys } from '@prumo/domain/monitoring';
import { getLocalDate } from '@prumo/domain/time';
import buildInspectionCsv from '../../exporters/inspection/buildInspectionCsv';
import buildInspectionHtml, { listReportPhotos } from '../../exporters/inspection/buildInspectionHtml';
import describeRun from '../../exporters/inspection/describeRun';
import listActionSections from '../../exporters/inspection/listActionSections';
import AppError from '../../utils/AppError';
import buildPath from '../../utils/buildPath';
import { getPeriodActionsSource } from '../correctiveActions/sources';
import { fetchRecords } from '../lists/thunks';
import { selectStore, selectUser } from '../scope/selectors';
import { getHistorySource } from './sources';

// A file name is limited to 255 bytes.
const MAX_STORE_NAME_LENGTH = 60;

/** Returns the period's described runs, oldest first. Only one page of full responses is in memory at a time. */
async function fetchDescribedRuns(api, { store, period }, { localization, onProgress, signal }) {
  const source = getHistorySource(store.id, period);
  const runs = [];
  let cursor = null;
  do {
    const doneCount = runs.length > 0 ? countPeriodDays({ from: runs.at(-1).date, to: period.to }) : 0;
    onProgress({ stage: 'records', doneCount, totalCount: countPeriodDays(period) });
    const page = await fetchRecords(api, source, cursor);
    runs.push(...page.records.map((run) => describeRun(run, localization)));
    cursor = page.nextCursor;
  } while (cursor && !signal.aborted);
  return runs.reverse();
}

/** Returns the actions with an alert in `runs`, oldest first. A report of all checklists adds the period's others. */
async function fetchActions(api, { store, period, templates, runs }) {
  const { records } = await fetchRecords(api, getPeriodActionsSource(store, period));
  const alertedIds = new Set(runs.flatMap((run) => run.rows.map((row) => row.actionId)));
  const isInPeriod = (action) => getLocalDate(action.openedAt, store.timezone) <= period.to;
  return records
    .filter((action) => alertedIds.has(action.id) || (templates.length === 0 && isInPeriod(action)))
    .reverse();
}

async function fetchThumbnails(api, report, { onProgress, signal }) {
  const photoKeys = listReportPhotoKeys(listReportPhotos(report));
  const thumbnails = new Map();
  for (let index = 0; index < photoKeys.length && !signal.aborted; index += MAX_THUMBNAILS_PER_REQUEST) {
    onProgress({ stage: 'photos', doneCount: index, totalCount: photoKeys.length });
    const batch = photoKeys.slice(index, index + MAX_THUMBNAILS_PER_REQUEST);
    const { items, missingPhotoKeys } = await api.get(
      buildPath('/thumbnails', { store: report.store.id, photoKeys: batch.join(',') }),
    );
    items.forEach(({ photoKey, dataUri }) => thumbnails.set(photoKey, dataUri));
    missingPhotoKeys.forEach((photoKey) => thumbnails.set(photoKey, null));
  }
  return thumbnails;
}

function shareRuns({ format, includesPhotos, ...report }, controls) {
  return async (dispatch, getState, { adapters, api, correctedClock }) => {
    const { localization, onProgress, signal } = controls;
    const thumbnails = format === 'pdf' && includesPhotos ? await fetchThumbnails(api, report, controls) : null;
    onProgress({ stage: 'file', doneCount: 1, totalCount: 1 });
    // Building the file blocks the JavaScript thread, so let the stage render first.
    await new Promise((resolve) => adapters.clock.setTimeout(resolve, 0));
    if (signal.aborted) return;

    const storeName = report.store.name.slice(0, MAX_STORE_NAME_LENGTH);
    const fileName = `${localization.t('inspection.fileName', { store: storeName, ...report.period })}.${format}`;
    if (format === 'csv') {
      await adapters.sharing.shareFile({
        fileName,
        mimeType: 'text/csv',
        text: buildInspectionCsv(report, localization),
      });
      return;
    }
    const issue = { issuerName: selectUser(getState()).name, issuedAt: correctedClock.now() };
    const html = buildInspectionHtml({ ...report, ...issue, thumbnails }, localization);
    await adapters.sharing.sharePdf({ fileName, html });
  };
}

/** The report covers `templates`, each `{id, name}`, or every checklist when there are none. */
export function sharePeriodReport({ store, from, to, templates, ...options }, controls) {
  return async (dispatch, getState, { api }) => {
    const period = { from, to };
    const isIncluded = (run) => templates.length === 0 || templates.some(({ id }) => id === run.templateId);
    const runs = (await fetchDescribedRuns(api, { store, period }, controls)).filter(isIncluded);
    if (controls.signal.aborted) return;
    if (runs.length === 0) throw new AppError('empty_period', `Store ${store.id} has no run from ${from} to ${to}`);

    const report = { ...options, store, period, templates, runs };
    const actions = options.format === 'pdf' ? await fetchActions(api, report) : [];
    await dispatch(
      shareRuns({ ...report, actionSections: listActionSections(runs, actions), includesSheets: true }, controls),
    );
  };
}

/** Shares the PDF of one `run`, with its photos. */
export function shareRunReport(run, controls) {
  return (dispatch, getState) => {
    const store = selectStore(getState(), run.storeId) ?? {
      id: run.storeId,
      name: run.storeName,
      timezone: run.timezone,
    };
    const runs = [describeRun(run, controls.localization)];
    const period = { from: run.date, to: run.date };
    const report = { store, period, runs, templates: [], actionSections: listActionSections(runs, []) };
    return dispatch(shareRuns({ ...report, format: 'pdf', includesAnswers: true, includesPhotos: true }, controls));
  };
}
