import { createDocument, uploadDocumentFile } from '../../demo/documents.js';
import { buildScenes, chainSteps, openMoreTab, switchToPortuguese } from '../steps.js';

const openActions = chainSteps(openMoreTab, 'Corrective actions');
const openAssignedAction = chainSteps(openActions, /Being fixed/);
const openDocuments = chainSteps(openMoreTab, 'Store documents');

/** Adds a document whose file is one of the demo's photos. */
async function addPhotoDocument(_page, { server, team: { owner, stores } }) {
  const [photo] = (await server.pool.query('SELECT id FROM photos WHERE store_id = $1 LIMIT 1', [stores[0].id])).rows;
  const fileKey = await uploadDocumentFile(owner, stores[0], await owner.get(`/media/${photo.id}`));
  await createDocument(owner, stores[0], { kind: 'other', name: 'Coifa', expiryDate: '2020-01-31', fileKey });
}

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
    },
  ),
  ...buildScenes({ dataset: 'long', login: 'staff' }, { 'own-actions': [], 'own-action': [/^Geladeira/] }),
];
