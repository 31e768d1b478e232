import defineOperation from '../queue/defineOperation';
import { enqueueOperations } from '../queue/thunks';

export const buildResolveAlertOperation = defineOperation({
  type: 'alert/resolve',
  describeOperation: ({ storeId, taskTitle }) => ({ labelKey: 'uploads.alertResolution', name: taskTitle, storeId }),
  applyOperation(records, { payload: { id, note }, createdAt, userName }) {
    if (records.get('alert', id)?.resolvedAt) return;
    records.update('alert', id, { resolvedAt: createdAt, resolvedByUserName: userName, resolutionNote: note });
  },
  buildRequests: ({ payload: { id, note } }) => [{ method: 'POST', path: `/alerts/${id}/resolve`, body: { note } }],
});

export function resolveAlert({ id, storeId, task }, note) {
  return enqueueOperations([buildResolveAlertOperation({ id, storeId, taskTitle: task.title, note })]);
}
