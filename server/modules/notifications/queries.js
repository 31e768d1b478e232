import { queryRows } from '../../database/rows.js';
import { IS_REPLACED_SQL } from '../monitoring/replacedAnswers.js';

/** Stores one notification per user in `userIds`, unless that user already has it. */
export async function insertNotifications(client, userIds, { companyId, storeId, type, refId, sendAt, data }) {
  await client.query(
    `INSERT INTO notifications (user_id, company_id, store_id, type, ref_id, send_at, data)
     SELECT unnest($1::uuid[]), $2, $3, $4, $5, $6, $7
     ON CONFLICT DO NOTHING`,
    [userIds, companyId, storeId, type, refId, sendAt, data],
  );
}

/**
 * Stores a task_late for each unfinished run that fell due between `dueAfter` and `now`: for its assignees and the
 * store's managers, or its owners if it has none. The fixed order keeps concurrent calls from deadlocking.
 */
export async function insertLateRunNotifications(client, dueAfter, now) {
  await client.query(
    `INSERT INTO notifications (user_id, company_id, store_id, type, ref_id, send_at, data)
     SELECT scope.user_id, r.company_id, r.store_id, 'task_late', r.id, r.due_at,
       jsonb_build_object('runId', r.id, 'runName', v.name)
     FROM runs r
     JOIN template_versions v ON v.template_id = r.template_id AND v.version = r.template_version
     JOIN member_scopes scope ON scope.store_id = r.store_id AND NOT scope.is_store_deleted
     WHERE r.due_at > $1 AND r.due_at < $2
       AND r.finished_at IS NULL AND r.cancelled_at IS NULL AND r.excused_at IS NULL AND r.schedule_id IS NOT NULL
       AND (scope.user_id = r.assignee_id OR scope.role IN (r.assignee_role, 'manager')
         OR (scope.role = 'owner'
           AND NOT EXISTS (SELECT FROM member_scopes WHERE store_id = r.store_id AND role = 'manager')))
     ORDER BY r.id, scope.user_id
     ON CONFLICT DO NOTHING`,
    [dueAfter, now],
  );
}

/** Selects, as `n`, what the user's current scope and role admit. A task_late ends with its run's finish or excuse. */
export function buildNotificationsSql(userIdSql) {
  // With scope as a join, PostgreSQL sorts all of the user's notifications instead of reading one page in index order.
  return `
    WITH scope AS (SELECT store_id, role FROM member_scopes WHERE user_id = ${userIdSql} AND NOT is_store_deleted)
    SELECT n.id, n.user_id, n.store_id, n.type, n.ref_id, n.send_at, n.data, n.read_at,
      coalesce((SELECT ${IS_REPLACED_SQL} FROM answers a WHERE a.id = n.ref_id), false) AS is_replaced
    FROM notifications n
    LEFT JOIN runs r ON n.type = 'task_late' AND r.id = n.ref_id
    WHERE n.user_id = ${userIdSql}
      AND (n.type <> 'task_late' OR (r.finished_at IS NULL AND r.cancelled_at IS NULL AND r.excused_at IS NULL))
      AND (n.store_id IN (SELECT store_id FROM scope WHERE role IN ('owner', 'manager'))
        OR (n.store_id IN (SELECT store_id FROM scope WHERE role <> 'accountant')
          AND (r.assignee_id = ${userIdSql} OR n.type = 'action_assigned'))
        OR (n.store_id, r.assignee_role) IN (SELECT store_id, role FROM scope))`;
}

export function findNotifications(client, userId, ids) {
  return queryRows(client, `${buildNotificationsSql('$1')} AND n.id = ANY($2)`, [userId, ids]);
}

/** Lists the user's notifications about `storeIds`, newest first. */
export function listNotifications(client, userId, { storeIds, cursorValues, limit }) {
  return queryRows(
    client,
    `${buildNotificationsSql('$1')} AND ($2::timestamptz IS NULL OR (n.send_at, n.id) < ($2, $3::uuid))
       AND n.store_id = ANY($5)
     ORDER BY n.send_at DESC, n.id DESC LIMIT $4`,
    [userId, ...cursorValues, limit + 1, storeIds],
  );
}

/** Ignores the `ids` that are not the user's or no longer exist, so that a queued request never fails. */
export async function markNotificationsRead(client, userId, ids, now) {
  await client.query('UPDATE notifications SET read_at = $3 WHERE user_id = $1 AND id = ANY($2) AND read_at IS NULL', [
    userId,
    ids,
    now,
  ]);
}

export async function deleteNotifications(client, userIds, { type, refId }) {
  await client.query('DELETE FROM notifications WHERE user_id = ANY($1) AND type = $2 AND ref_id = $3', [
    userIds,
    type,
    refId,
  ]);
}

/** Deletes everyone's notifications about the record `refId`. */
export async function deleteSubjectNotifications(client, refId) {
  await client.query('DELETE FROM notifications WHERE ref_id = $1', [refId]);
}

export async function deleteNotificationsBefore(client, instant) {
  await client.query('DELETE FROM notifications WHERE send_at < $1', [instant]);
}

/** Lets an extended run be notified again at its new due time. */
export async function deleteLateRunNotifications(client, runId) {
  await client.query("DELETE FROM notifications WHERE ref_id = $1 AND type = 'task_late'", [runId]);
}

/** Lists the users who are notified about `storeId`: its managers, or the owners when it has none. */
export async function listResponsibleUsers(client, storeId) {
  const users = await queryRows(
    client,
    "SELECT user_id AS id, role FROM member_scopes WHERE store_id = $1 AND role IN ('owner', 'manager')",
    [storeId],
  );
  const managers = users.filter((user) => user.role === 'manager');
  return managers.length > 0 ? managers : users;
}

/** Builds the condition that a manager of the store has a confirmed address. Otherwise its owners get the e-mails. */
export function buildHasManagerEmailSql(storeIdSql) {
  return `EXISTS (
    SELECT FROM member_scopes manager JOIN users ON users.id = manager.user_id
    WHERE manager.store_id = ${storeIdSql} AND manager.role = 'manager' AND users.email IS NOT NULL)`;
}

/** Lists the users who are e-mailed about `storeId`: its managers, or the owners when none has a confirmed address. */
export function listEmailRecipients(client, storeId) {
  return queryRows(
    client,
    `SELECT u.id, u.email, u.locale FROM member_scopes scope JOIN users u ON u.id = scope.user_id
     WHERE scope.store_id = $1
       AND (scope.role = 'manager' OR (scope.role = 'owner' AND NOT ${buildHasManagerEmailSql('$1')}))`,
    [storeId],
  );
}
