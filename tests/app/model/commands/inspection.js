import { KITCHEN_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import { PDF_MIME_TYPE } from '@prumo/domain/documents';
import { buildAnswer, createTemplate, NUMBER_TASK, startUnscheduledRun } from '../../../../dev/demo/checklists';
import { buildPdf, createDocument } from '../../../../dev/demo/documents';
import { assignAction, closeAction, commentOnAction } from '../../../../src/state/correctiveActions/thunks';
import { deleteDocument, saveDocument } from '../../../../src/state/documents/thunks';
import { getPhotoPath } from '../../../../src/state/photos/files';
import { selectUser } from '../../../../src/state/scope/selectors';
import { TEST_START_TIME } from '../../../support/team';
import expectDeleted from './expectDeleted';

async function createData({ owner, company, store, otherStore }) {
  const template = await createTemplate(owner, company.id, {
    tasks: [NUMBER_TASK, NUMBER_TASK],
    allowUnscheduled: true,
  });
  for (const inspectedStore of [store, otherStore]) {
    const run = await startUnscheduledRun(owner, template, inspectedStore, '2026-03-02');
    const answers = template.tasks.map((task) => buildAnswer(task, TEST_START_TIME, { value: 9 }));
    await owner.post(`/runs/${run.id}/answers`, { answers });
    await createDocument(owner, inspectedStore);
  }
}

const listOpenActions = ({ listRecords }) => listRecords('correctiveAction').filter((action) => !action.closedAt);

async function assignOpenAction(context) {
  const { dispatch, drawItem, listRecords, openRecord, store } = context;
  const action = openRecord(listOpenActions(context));
  const assignee = drawItem(
    listRecords('member').filter(({ userId, storeIds }) => userId && storeIds.includes(store.id)),
  );
  if (!action || !assignee) return;
  await dispatch(
    assignAction(action, { assigneeId: assignee.userId, assigneeName: assignee.name, dueDate: '2026-03-09' }),
  );
}

function createNoteCommand(createThunk, storedSql) {
  return async (context) => {
    const action = context.drawItem(listOpenActions(context));
    if (!action) return undefined;
    await context.dispatch(createThunk(action, { note: context.marker, photoKey: null }));
    return { storedSql, values: [context.marker] };
  };
}

async function addDocument({ adapters, createId, dispatch, getState, marker, store }) {
  const file = { fileKey: createId(), mimeType: PDF_MIME_TYPE };
  await adapters.photoFiles.saveBytes(getPhotoPath(selectUser(getState()).id, file.fileKey), buildPdf(marker));
  await dispatch(saveDocument(null, { storeId: store.id, kind: 'other', name: marker, expiryDate: null, file }));
  return { storedSql: 'SELECT FROM document_files WHERE id = $1', values: [file.fileKey] };
}

async function renameDocument({ dispatch, listRecords, openRecord, marker }) {
  const document = openRecord(listRecords('document'));
  if (!document) return undefined;
  const { storeId, kind, expiryDate } = document;
  await dispatch(saveDocument(document, { storeId, kind, expiryDate, name: marker, file: document }));
  return { previousMarker: document.name };
}

async function removeDocument({ dispatch, listRecords, openRecord }) {
  const document = openRecord(listRecords('document'));
  if (!document) return undefined;
  await dispatch(deleteDocument(document));
  return expectDeleted('documents', document.id);
}

const commentOnOpenAction = createNoteCommand(
  commentOnAction,
  'SELECT FROM corrective_action_comments WHERE note = $1',
);
const closeOpenAction = createNoteCommand(
  closeAction,
  `SELECT FROM corrective_actions WHERE closing_note = $1
   UNION ALL SELECT FROM corrective_action_comments WHERE note = $1`,
);

export default {
  createData,
  commands: [
    { type: 'correctiveAction/assign', roles: MANAGER_ROLES, run: assignOpenAction },
    { type: 'correctiveAction/comment', roles: KITCHEN_ROLES, run: commentOnOpenAction },
    { type: 'correctiveAction/close', roles: MANAGER_ROLES, run: closeOpenAction },
    { type: 'documentFile/upload', roles: MANAGER_ROLES, run: addDocument },
    { type: 'document/save', roles: MANAGER_ROLES, run: renameDocument },
    { type: 'document/delete', roles: MANAGER_ROLES, run: removeDocument },
  ],
};
