import { JPEG } from '../../photos.js';
import { TEST_START_TIME } from '../../team.js';
import { FIRST_PAGE } from '../requests.js';

export function buildInspectionSamples({ ids, newIds, edit }) {
  const buildActionSample = (body) => ({ params: { id: ids.action }, body });
  const period = { since: TEST_START_TIME, until: '2026-03-09T10:00:00.000Z' };
  const assignment = { assigneeId: ids.managerUser, dueDate: '2026-03-09', assignedAt: TEST_START_TIME };
  const note = { note: 'Borracha trocada', photoKey: ids.photo };
  const document = { kind: 'licence', name: 'Alvará', expiryDate: '2027-03-01', fileKey: ids.documentFile };
  return {
    'GET /corrective-actions': { query: { store: ids.store, status: 'all', ...period, ...FIRST_PAGE } },
    'GET /corrective-actions/:id': { params: { id: ids.action } },
    'PUT /corrective-actions/:id': buildActionSample({ ...assignment, ...edit, baseVersion: 2 }),
    'POST /corrective-actions/:id/comments': buildActionSample({
      id: newIds.actionComment,
      ...note,
      isDoneReport: true,
      commentedAt: TEST_START_TIME,
    }),
    'POST /corrective-actions/:id/close': buildActionSample({
      ...note,
      lastAlertId: ids.answer,
      closedAt: TEST_START_TIME,
    }),
    'GET /documents': { query: { store: ids.store, ...FIRST_PAGE } },
    'POST /documents': { body: { id: newIds.document, storeId: ids.store, ...document } },
    'PUT /documents/:id': { params: { id: ids.document }, body: { ...document, ...edit } },
    'DELETE /documents/:id': { params: { id: ids.document }, body: edit },
    'POST /document-files': { query: { store: ids.store, id: newIds.documentFile }, file: JPEG },
    'GET /document-files/:id': { params: { id: ids.documentFile } },
  };
}
