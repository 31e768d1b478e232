import { deviceReportSchema } from '@prumo/domain/accounts';
import { storeIdsSchema } from '@prumo/domain/validation';
import { z } from 'zod';
import { readDatabaseStatus } from '../../database/identity.js';
import { allowAnonymous, requireSession } from '../../http/authorize.js';
import { createCompanyQueues } from '../../http/companyQueues.js';
import { validateQuery } from '../../http/validate.js';
import { saveDeviceReport } from '../devices/service.js';
import { getChangesJson, isIncrementalCursor } from './service.js';

// A reset makes all of a company's devices download at once. That must delay neither other companies nor its own polls.
const runFullDownload = createCompanyQueues({ taskName: 'full downloads', maxRunning: 1, maxWaiting: 50 });
const runIncrementalDownload = createCompanyQueues({ taskName: 'syncs', maxRunning: 2, maxWaiting: 1000 });

const syncQuerySchema = z.object({
  cursor: z.string().optional(),
  stores: z
    .string()
    .transform((text) => text.split(','))
    .pipe(storeIdsSchema)
    .optional(),
});

const statusQuerySchema = z.object({
  previousId: z
    .string()
    .regex(/^[0-9a-f]{16}$/)
    .optional(),
});

export function addSyncRoutes(router, dependencies) {
  router.get('/sync', requireSession, validateQuery(syncQuerySchema), async (request, response) => {
    const { user, validQuery } = request;
    await saveDeviceReport(dependencies, user.session, deviceReportSchema.parse(request.query));
    const runDownload = isIncrementalCursor(dependencies, validQuery.cursor) ? runIncrementalDownload : runFullDownload;
    await runDownload(user.memberships[0]?.companyId ?? user.id, async () => {
      if (!response.closed) response.type('json').send(await getChangesJson(dependencies, user, validQuery));
    });
  });

  // It is public, because a device asks it for accounts that have signed out.
  router.get('/sync/database', allowAnonymous, validateQuery(statusQuerySchema), async (request, response) => {
    response.json(await readDatabaseStatus(dependencies.pool, request.validQuery.previousId));
  });
}
