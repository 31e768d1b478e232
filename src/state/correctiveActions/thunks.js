import { enqueueOperations } from '../queue/thunks';
import { buildAssignOperation, buildCloseOperation, buildCommentOperation } from './operations';
import { selectOpenAlertIds } from './selectors';

/** `assignment` is `{assigneeId, assigneeName, dueDate}`. */
export function assignAction(action, assignment) {
  return enqueueOperations([buildAssignOperation({ action, assignment })]);
}

export function commentOnAction(action, { note, photoKey }) {
  return enqueueOperations([buildCommentOperation({ action, note, photoKey, isDoneReport: false })]);
}

export function reportActionDone(action, { note, photoKey }) {
  return enqueueOperations([buildCommentOperation({ action, note, photoKey, isDoneReport: true })]);
}

export function closeAction(action, { note, photoKey }) {
  return (dispatch, getState) => {
    const alertIds = selectOpenAlertIds(getState(), action.id);
    return dispatch(enqueueOperations([buildCloseOperation({ action, note, photoKey, alertIds })]));
  };
}
