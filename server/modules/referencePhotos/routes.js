import { CHECKLIST_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import { idSchema } from '@prumo/domain/validation';
import { z } from 'zod';
import { authorizeRequest } from '../../http/authorize.js';
import { requireCompanyRole, requireRowRole } from '../../http/policies.js';
import { readUploadedFile } from '../../http/upload.js';
import { validateQuery } from '../../http/validate.js';
import { readReferencePhoto, saveReferencePhoto } from './service.js';

const requireUploadAccess = requireCompanyRole(MANAGER_ROLES, 'query.company');
const requireReadAccess = requireRowRole(CHECKLIST_ROLES, 'reference_photos');
const uploadQuerySchema = z.object({ id: idSchema });

export function addReferencePhotoRoutes(router, dependencies) {
  router.post(
    '/reference-photos',
    authorizeRequest(requireUploadAccess),
    validateQuery(uploadQuerySchema),
    readUploadedFile,
    async (request, response) => {
      const photo = { id: request.validQuery.id, bytes: request.file.buffer };
      response.status(201).json(await saveReferencePhoto(dependencies, request.member, photo));
    },
  );

  router.get('/reference-photos/:id', authorizeRequest(requireReadAccess), async (request, response) => {
    const bytes = await readReferencePhoto(dependencies, request.row);
    response.type('jpeg').send(bytes);
  });
}
