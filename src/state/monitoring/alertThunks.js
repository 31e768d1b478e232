import { applyActionClosing, applyAlertResolution } from '../correctiveActions/resolutions';
import { selectOpenAlertIds } from '../correctiveActions/selectors';
import defineOperation from '../queue/defineOperation';
import { enqueueOperations } from '../queue/thunks';
import { selectRecord } from '../records/selectors';

/** `closesAction` tells that this is the last open alert of its corrective action, `actionId`. Both can be missing. */
export const buildResolveAlertOperation = defineOperation({
  type: 'alert/resolve',
  // It must reach the server before the action's closing, which would resolve the alert with another note.
  getSubjectId: ({ id, actionId }) => actionId ?? id,
  describeOperation: ({ id, storeId, taskTitle }) => ({
    labelKey: 'uploads.alertResolution',
    name: taskTitle,
    storeId,
    groupId: id,
  }),
  isEvidence: true,
  applyOperation(records, operation) {
    const { id, actionId, closesAction } = operation.payload;
    applyAlertResolution(records, id, operation);
    if (closesAction) applyActionClosing(records, actionId, operation);
  },
  buildRequests: ({ payload: { id, note }, createdAt: resolvedAt }) => [
    { method: 'POST', path: `/alerts/${id}/resolve`, body: { note, resolvedAt } },
  ],
});

export function resolveAlert({ id, storeId, task }, note) {
  return (dispatch, getState) => {
    const actionId = selectRecord(getState(), 'alert', id)?.correctiveActionId;
    const closesAction = Boolean(actionId) && selectOpenAlertIds(getState(), actionId).length === 1;
    const payload = { id, storeId, taskTitle: task.title, note, actionId, closesAction };
    return dispatch(enqueueOperations([buildResolveAlertOperation(payload)]));
  };
}
