import { storeIdsSchema } from '@prumo/domain/validation';
import { z } from 'zod';
import { requireSession } from '../../http/authorize.js';
import { validateQuery } from '../../http/validate.js';
import { getChanges } from './service.js';

const syncQuerySchema = z.object({
  cursor: z.string().optional(),
  stores: z
    .string()
    .transform((text) => text.split(','))
    .pipe(storeIdsSchema)
    .optional(),
});

export function addSyncRoutes(router, dependencies) {
  router.get('/sync', requireSession, validateQuery(syncQuerySchema), async (request, response) => {
    response.json(await getChanges(dependencies, request.user, request.validQuery));
  });
}
