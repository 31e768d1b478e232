import { pressControls, setOnline, waitForText } from '../../../tests/support/preview.js';
import { buildPdf, createDocument, uploadDocumentFile } from '../../demo/documents.js';
import { buildScenes, chainSteps, goOffline, openMoreTab, switchToPortuguese } from '../steps.js';

const openActions = chainSteps(openMoreTab, 'Corrective actions');
const openAssignedAction = chainSteps(openActions, /Being fixed/);
const openDocuments = chainSteps(openMoreTab, 'Store documents');

/** Adds a document whose file is one of the demo's photos. */
async function addPhotoDocument(_page, { server, team: { owner, stores } }) {
  const [photo] = (await server.pool.query('SELECT id FROM photos WHERE store_id = $1 LIMIT 1', [stores[0].id])).rows;
  const fileKey = await uploadDocumentFile(owner, stores[0], await owner.get(`/media/${photo.id}`));
  await createDocument(owner, stores[0], { kind: 'other', name: 'Coifa', expiryDate: '2020-01-31', fileKey });
}

async function choosePdf(page) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressControls(page, 'Choose a file')]);
  await fileChooser.setFiles({ name: 'alvara.pdf', mimeType: 'application/pdf', buffer: buildPdf('Licence') });
  await waitForText(page, 'PDF attached.');
}

async function replaceLicenceFileElsewhere(_page, { team: { owner, stores } }) {
  const { items: documents } = await owner.get(`/documents?store=${stores[0].id}`);
  const licence = documents.find(({ kind }) => kind === 'licence');
  const fileKey = await uploadDocumentFile(owner, stores[0], buildPdf('Licence of another phone'));
  await owner.put(`/documents/${licence.id}`, { ...licence, fileKey });
}

const queueConflictingFile = chainSteps(
  ...[openDocuments, /^Edit: Alvará/, goOffline, choosePdf, 'Save', replaceLicenceFileElsewhere],
  (page) => setOnline(page, true),
);

export default [
  ...buildScenes(
    { dataset: ['empty', 'long'], login: 'owner' },
    { actions: [openActions], documents: [openDocuments] },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner' },
    {
      action: [openAssignedAction],
      'action-assign': [openAssignedAction, 'Change assignee or date'],
      'action-close': [openAssignedAction, 'Close action', 'Add photo', 'Take photo'],
      'document-form': [openDocuments, switchToPortuguese, 'Adicionar documento', 'Salvar'],
      'document-photo': [addPhotoDocument, openDocuments, 'Open: Coifa'],
      'document-conflict': [queueConflictingFile, /1 failed to send/],
    },
  ),
  ...buildScenes({ dataset: 'long', login: 'staff' }, { 'own-actions': [], 'own-action': [/^Geladeira/] }),
];
