import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { buildNotificationsSql, findNotifications } from './queries.js';

const RECENT_DAY_COUNT = 7;

export const notificationRecordTypes = [
  {
    type: 'notification',
    roles: CHECKLIST_ROLES,
    ignoresStoreFilter: true,
    buildIdsSql: (scope) => `
      SELECT id FROM (${buildNotificationsSql(scope.userId)}) n
      WHERE store_id = ANY(${scope.storeIds}) AND send_at >= ${scope.date} - ${RECENT_DAY_COUNT}`,
    loadRecords: (client, ids, member) => findNotifications(client, member.userId, ids),
  },
];
