// Each payload has the `action` as the user saw it.
import { isMonitoringRole } from '@prumo/domain/access';
import { buildPhotoRequest } from '../photos/files';
import defineOperation from '../queue/defineOperation';
import { findConflictingRecord, getEditBase } from '../queue/defineRecordOperations';
import { applyActionClosing, applyAlertResolution } from './resolutions';

const getPath = (action) => `/corrective-actions/${action.id}`;
const getAssignmentSubjectId = ({ action }) => `${action.id}/assignment`;

function describeAction(labelKey, { id, storeId, title }) {
  return { labelKey, name: title, storeId, groupId: id };
}

function canReadAction(member, { assigneeId }) {
  return isMonitoringRole(member.role) || member.userId === assigneeId;
}

export const buildAssignOperation = defineOperation({
  type: 'correctiveAction/assign',
  getSubjectId: getAssignmentSubjectId,
  describeOperation: ({ action }) => describeAction('uploads.actionAssignment', action),
  isVisibleTo: ({ action, assignment }, member) => canReadAction(member, { ...action, ...assignment }),
  supersedesOperation: () => true,
  // An assignee's comment needs it. Its base version keeps it from replacing a later assignment.
  isEvidence: true,

  applyOperation(records, { id: writeId, createdAt, payload: { action, assignment } }) {
    const { baseVersion, baseWriteIds } = getEditBase(action);
    const edit = { version: baseVersion, pendingEdit: { writeIds: [...baseWriteIds, writeId] } };
    // The assignee's account on this device has not downloaded the action yet.
    records.insert('correctiveAction', action);
    records.update('correctiveAction', action.id, { ...assignment, ...edit, assignedAt: createdAt });
  },

  buildRequests({ id: writeId, createdAt: assignedAt, payload: { action, assignment } }) {
    const { assigneeId, dueDate } = assignment;
    const body = { assigneeId, dueDate, assignedAt, writeId, lastAlertId: action.lastAlertId, ...getEditBase(action) };
    return [{ method: 'PUT', path: getPath(action), body }];
  },

  describeConflict({ payload, error }, { getRecord, t, formatters }) {
    const storedAction = findConflictingRecord('correctiveAction', { payload: payload.action, error }, getRecord);
    if (!storedAction) return null;

    const formatAssignment = ({ assigneeName, dueDate }) =>
      [formatters.formatPersonName(assigneeName), formatters.formatDate(dueDate)].filter(Boolean).join(' · ');
    const texts = { ownText: formatAssignment(payload.assignment), storedText: formatAssignment(storedAction) };
    return { rows: [{ label: t('actions.assignee'), ...texts }], payload: { ...payload, action: storedAction } };
  },
});

const NOTE_OPERATION_FIELDS = {
  getSubjectId: ({ action }) => action.id,
  listDependencyIds: (payload) => [getAssignmentSubjectId(payload)],
  listPhotoKeys: ({ photoKey }) => (photoKey ? [photoKey] : []),
  isVisibleTo: ({ action }, member) => canReadAction(member, action),
  isEvidence: true,
};

function buildNoteRequests(action, routeName, fields) {
  const body = { ...fields, lastAlertId: action.lastAlertId };
  const request = { method: 'POST', path: `${getPath(action)}/${routeName}`, body };
  return body.photoKey ? [buildPhotoRequest(action.storeId, body.photoKey), request] : [request];
}

export const buildCommentOperation = defineOperation({
  ...NOTE_OPERATION_FIELDS,
  type: 'correctiveAction/comment',
  describeOperation: ({ action }) => describeAction('uploads.actionComment', action),

  applyOperation(records, { id, createdAt, userId, userName, payload: { action, ...fields } }) {
    const comments = records.get('correctiveAction', action.id)?.comments ?? [];
    if (comments.some((comment) => comment.id === id)) return;
    const comment = { ...fields, id, byUserId: userId, byUserName: userName, commentedAt: createdAt };
    records.update('correctiveAction', action.id, { comments: [...comments, comment] });
  },

  buildRequests: ({ id, createdAt, payload: { action, ...fields } }) =>
    buildNoteRequests(action, 'comments', { ...fields, id, commentedAt: createdAt }),
});

export const buildCloseOperation = defineOperation({
  ...NOTE_OPERATION_FIELDS,
  type: 'correctiveAction/close',
  describeOperation: ({ action }) => describeAction('uploads.actionClosing', action),

  applyOperation(records, operation) {
    const { action, alertIds } = operation.payload;
    alertIds.forEach((alertId) => applyAlertResolution(records, alertId, operation));
    applyActionClosing(records, action.id, operation);
  },

  buildRequests: ({ id: writeId, createdAt: closedAt, resentAt, payload: { action, note, photoKey, alertIds } }) =>
    buildNoteRequests(action, 'close', { note, photoKey, closedAt, writeId, ...(resentAt && { alertIds }) }),
});
