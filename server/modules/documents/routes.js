import { CHECKLIST_ROLES, MANAGER_ROLES, MONITORING_ROLES } from '@prumo/domain/access';
import { createDocumentSchema, editDocumentSchema } from '@prumo/domain/documents';
import { editSchema, idSchema, pageSchema } from '@prumo/domain/validation';
import { z } from 'zod';
import { buildPage, parseIdPage } from '../../database/pagination.js';
import { authorizeRequest } from '../../http/authorize.js';
import { requireRowRole, requireStoreOrScopeRole, requireStoreRole } from '../../http/policies.js';
import { sendStream } from '../../http/sendStream.js';
import { readUploadedFile } from '../../http/upload.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { getFileName, openDocumentFile, saveDocumentFile } from './files.js';
import { listDocuments } from './queries.js';
import { createDocument, deleteDocument, editDocument } from './service.js';

const requireDocumentListAccess = requireStoreOrScopeRole(CHECKLIST_ROLES, MONITORING_ROLES);
const requireDocumentCreateAccess = requireStoreRole(MANAGER_ROLES, 'body.storeId');
const requireDocumentChangeAccess = requireRowRole(MANAGER_ROLES, 'documents');
const requireFileUploadAccess = requireStoreRole(MANAGER_ROLES, 'query.store');
const requireFileReadAccess = requireRowRole(CHECKLIST_ROLES, 'document_files');

const uploadQuerySchema = z.object({ store: idSchema, id: idSchema });

export function addDocumentRoutes(router, dependencies) {
  router.get(
    '/documents',
    authorizeRequest(requireDocumentListAccess),
    validateQuery(pageSchema),
    async (request, response) => {
      const page = parseIdPage(request.validQuery);
      response.json(buildPage(await listDocuments(dependencies.pool, request.storeIds, page), page.limit));
    },
  );

  router.post(
    '/documents',
    authorizeRequest(requireDocumentCreateAccess),
    validateBody(createDocumentSchema),
    async (request, response) => {
      response.status(201).json(await createDocument(dependencies, request.member, request.body));
    },
  );

  router.put(
    '/documents/:id',
    authorizeRequest(requireDocumentChangeAccess),
    validateBody(editDocumentSchema),
    async (request, response) => {
      response.json(await editDocument(dependencies, request.row.id, request.body));
    },
  );

  router.delete(
    '/documents/:id',
    authorizeRequest(requireDocumentChangeAccess),
    validateBody(editSchema),
    async (request, response) => {
      await deleteDocument(dependencies, request.row.id, request.body);
      response.status(204).end();
    },
  );

  router.post(
    '/document-files',
    authorizeRequest(requireFileUploadAccess),
    validateQuery(uploadQuerySchema),
    readUploadedFile,
    async (request, response) => {
      const { id, store: storeId } = request.validQuery;
      const upload = { id, storeId, bytes: request.file.buffer };
      response.status(201).json(await saveDocumentFile(dependencies, request.member, upload));
    },
  );

  router.get('/document-files/:id', authorizeRequest(requireFileReadAccess), async (request, response) => {
    const stream = await openDocumentFile(dependencies, request.row);
    // A PDF can hold scripts, so a browser must download it and never render it in this origin.
    response.attachment(getFileName(request.row)).set('Content-Security-Policy', "sandbox; default-src 'none'");
    await sendStream(stream, response);
  });
}
