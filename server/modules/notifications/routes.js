import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { markReadSchema } from '@prumo/domain/notifications';
import { idSchema, instantSchema, pageSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { requireSession } from '../../http/authorize.js';
import { listScopeStoreIds } from '../../http/scope.js';
import { validateBody, validateQuery } from '../../http/validate.js';
import { listNotifications, markNotificationsRead } from './queries.js';

export function addNotificationRoutes(router, { pool, clock }) {
  router.get('/notifications', requireSession, validateQuery(pageSchema), async (request, response) => {
    const { cursor, limit } = request.validQuery;
    const cursorValues = parseCursor(cursor, [instantSchema, idSchema]);
    const storeIds = listScopeStoreIds(request.user, CHECKLIST_ROLES);
    const notifications = await listNotifications(pool, request.user.id, { storeIds, cursorValues, limit });
    response.json(buildPage(notifications, limit, ({ sendAt, id }) => [sendAt, id]));
  });

  router.post('/notifications/read', requireSession, validateBody(markReadSchema), async (request, response) => {
    await markNotificationsRead(pool, request.user.id, request.body.ids, clock.now());
    response.status(204).end();
  });
}
