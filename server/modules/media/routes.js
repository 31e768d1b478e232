import { CHECKLIST_ROLES, isMonitoringRole } from '@prumo/domain/access';
import { isAssignedTo } from '@prumo/domain/checklists';
import { idSchema } from '@prumo/domain/validation';
import { z } from 'zod';
import { authorizeRequest } from '../../http/authorize.js';
import { ForbiddenError, NotFoundError } from '../../http/errors.js';
import { readRequestId, requireRowRole } from '../../http/policies.js';
import { sendStream } from '../../http/sendStream.js';
import { readUploadedFile } from '../../http/upload.js';
import { validateQuery } from '../../http/validate.js';
import { isAssignedActionPhoto } from '../correctiveActions/readingQueries.js';
import { requireEvidenceAccess } from '../stores/evidenceAccess.js';
import { listPhotoRuns } from './queries.js';
import { openPhoto, savePhoto } from './service.js';
import { readThumbnail } from './thumbnails.js';

const requirePhotoUploadAccess = (request, { pool }) =>
  requireEvidenceAccess(pool, request.user, readRequestId(request, 'query.store'));
const uploadQuerySchema = z.object({ store: idSchema, id: idSchema });

/** Admits the store's managers and auditors, the uploader, and the assignees of its run or corrective action. */
async function requirePhotoReadAccess(request, dependencies) {
  const member = await requireRowRole(CHECKLIST_ROLES, 'photos')(request, dependencies);
  if (isMonitoringRole(member.role) || request.row.byUserId === member.userId) return member;
  if (await isAssignedActionPhoto(dependencies.pool, request.row.id, member.userId)) return member;

  const runs = await listPhotoRuns(dependencies.pool, request.row.id);
  if (!runs.some((run) => isAssignedTo(run, member))) {
    throw new ForbiddenError(`Photo ${request.row.id} belongs to someone else's run`);
  }
  return member;
}

export function addMediaRoutes(router, dependencies) {
  router.post(
    '/media',
    authorizeRequest(requirePhotoUploadAccess),
    validateQuery(uploadQuerySchema),
    readUploadedFile,
    async (request, response) => {
      const { id, store: storeId } = request.validQuery;
      response
        .status(201)
        .json(await savePhoto(dependencies, request.member, { id, storeId, bytes: request.file.buffer }));
    },
  );

  router.get('/media/:id', authorizeRequest(requirePhotoReadAccess), async (request, response) => {
    await sendStream(await openPhoto(dependencies, request.row), response.type('jpeg'));
  });

  router.get('/media/:id/thumbnail', authorizeRequest(requirePhotoReadAccess), async (request, response) => {
    const bytes = await readThumbnail(dependencies, request.row);
    if (!bytes) throw new NotFoundError(`Photo ${request.row.id} is missing or cannot be decoded`);
    response.type('jpeg').send(bytes);
  });
}
