import { putDocument, putRecord } from '../lists/sources';
import { loadList } from '../lists/thunks';
import { enqueueWrites } from '../queue/thunks';
import { selectUser } from '../scope/selectors';
import { getAlertsSource, getRunDetailSource } from './sources';

function applyResolution(run, resolution) {
  const updateAnswers = (answers) =>
    answers.map((answer) => (answer.id === resolution.id ? { ...answer, alert: resolution } : answer));
  return {
    ...run,
    answers: updateAnswers(run.answers),
    previousAnswers: updateAnswers(run.previousAnswers),
    conflictingAnswers: updateAnswers(run.conflictingAnswers),
    openAlertCount: Math.max(0, run.openAlertCount - 1),
  };
}

/** Queues the resolution of the alert `id`, and shows it in the cached alert lists and run that hold the alert. */
export default function resolveAlert({ id, runId, storeId, task }, note) {
  return async (dispatch, getState, { clock }) => {
    const resolution = {
      id,
      resolvedAt: clock.now().toISOString(),
      resolvedByUserName: selectUser(getState()).name,
      resolutionNote: note,
    };

    const changes = [];
    for (const source of [getAlertsSource(storeId, 'open'), getAlertsSource(null, 'open')]) {
      const alert = (await dispatch(loadList(source))).find((record) => record.id === id);
      if (alert) changes.push(putRecord(source, { ...alert, ...resolution }));
    }
    const runSource = getRunDetailSource(runId);
    const [runRecord] = await dispatch(loadList(runSource));
    if (runRecord) changes.push(putDocument(runSource, applyResolution(runRecord.document, resolution)));

    const request = { method: 'POST', path: `/alerts/${id}/resolve`, body: { note } };
    const summary = { labelKey: 'uploads.alertResolution', name: task.title };
    await dispatch(enqueueWrites([{ recordId: id, storeId, request, changes, summary }]));
  };
}
