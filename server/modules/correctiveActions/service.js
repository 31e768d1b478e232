// `target` is the action's row as the policy read it, before the lock.
import { randomUUID } from 'node:crypto';
import { KITCHEN_ROLES } from '@prumo/domain/access';
import { MAX_ACTION_COMMENT_COUNT } from '@prumo/domain/correctiveActions';
import { clampDeviceTime } from '@prumo/domain/time';
import { idSchema, instantSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { runTransaction } from '../../database/pool.js';
import { findRow, findRows, updateRow } from '../../database/rows.js';
import { insertOnce, lockVersioned } from '../../database/writes.js';
import { BadRequestError, ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.js';
import {
  deleteNotifications,
  deleteSubjectNotifications,
  insertNotifications,
  listResponsibleUsers,
} from '../notifications/queries.js';
import { createAwaitingError } from '../sync/resends.js';
import { closeOpenAction } from './closing.js';
import { findAction, findActions, listActionIds } from './readingQueries.js';
import { countComments, findStoreRole, lockStoreActions } from './writingQueries.js';

/** Lists the actions of `storeIds`. Staff get only the open ones that are assigned to them. */
export async function listActions({ pool }, member, storeIds, { cursor, ...filter }) {
  const actionIds = await listActionIds(pool, {
    ...filter,
    storeIds,
    assigneeId: member?.role === 'staff' ? member.userId : null,
    cursorValues: parseCursor(cursor, [instantSchema, idSchema]),
  });
  return buildPage(await findActions(pool, actionIds), filter.limit, (action) => [action.createdAt, action.id]);
}

/** Calls `writeChange(client, action, timeBounds)` under the store's lock. `timeBounds` suits `clampDeviceTime`. */
function changeAction({ pool, clock }, target, writeChange) {
  return runTransaction(pool, async (client) => {
    await lockStoreActions(client, target.storeId);
    const action = await findRow(client, 'corrective_actions', target.id);
    if (!action) throw new NotFoundError(`Corrective action ${target.id} was deleted with its company`);
    return writeChange(client, action, { earliestAt: action.openedAt, receivedAt: clock.now().toISOString() });
  });
}

async function requireStorePhoto(client, storeId, photoKey) {
  if (!photoKey) return;
  const photo = await findRow(client, 'photos', photoKey);
  if (!photo)
    throw new ConflictError('photo_missing', `Photo ${photoKey} has not been uploaded`, { photoKeys: [photoKey] });
  if (photo.storeId !== storeId) throw new ForbiddenError(`Photo ${photoKey} belongs to another store`);
}

async function requireActionAlert(client, actionId, alertId) {
  if (alertId && (await findRow(client, 'alerts', alertId))?.correctiveActionId !== actionId) {
    throw new ForbiddenError(`lastAlertId ${alertId} is not an alert of corrective action ${actionId}`);
  }
}

async function requireResentAlerts(client, storeId, { alertIds = [], lastAlertId }) {
  const ids = [...new Set([...alertIds, lastAlertId])].filter(Boolean);
  const alerts = (await findRows(client, 'alerts', ids)).filter((alert) => alert.storeId === storeId);
  if (alerts.length < ids.length) throw createAwaitingError('An alert of alertIds or lastAlertId has not arrived');
}

async function isStoredComment(client, userId, commentId) {
  return Boolean(commentId) && (await findRow(client, 'corrective_action_comments', commentId))?.byUserId === userId;
}

/** Notifies `userIds` about `action`, except for the user who caused the event. */
function notifyOthers(client, userIds, action, { type, byUserId, sendAt, dueDate }) {
  const { id, companyId, storeId, title } = action;
  const notification = { companyId, storeId, type, refId: id, sendAt, data: { actionId: id, title, dueDate } };
  const recipientIds = userIds.filter((userId) => userId !== byUserId);
  return insertNotifications(client, recipientIds, notification);
}

async function notifyDoneReport(client, action, { byUserId, receivedAt: sendAt }) {
  const managerIds = (await listResponsibleUsers(client, action.storeId)).map((user) => user.id);
  await deleteNotifications(client, managerIds, { type: 'action_reported', refId: action.id });
  await notifyOthers(client, managerIds, action, { type: 'action_reported', byUserId, sendAt });
}

export function assignAction(dependencies, member, target, { assigneeId, dueDate, assignedAt, ...edit }) {
  return changeAction(dependencies, target, async (client, action, timeBounds) => {
    const { id, storeId } = action;
    const { isReplay } = await lockVersioned(client, 'corrective_actions', id, edit);
    if (isReplay) return findAction(client, id);

    if (action.closedAt) {
      throw new ConflictError('action_already_closed', `Corrective action ${id} was closed at ${action.closedAt}`);
    }
    if (!KITCHEN_ROLES.includes(await findStoreRole(client, storeId, assigneeId))) {
      throw new BadRequestError('assignee_not_in_store', `assigneeId ${assigneeId} does not work in store ${storeId}`);
    }
    await updateRow(client, 'corrective_actions', id, {
      assigneeId,
      dueDate,
      assignedAt: clampDeviceTime(assignedAt, timeBounds),
      assigneeHistory: [...new Set([...action.assigneeHistory, assigneeId])],
      version: action.version + 1,
    });
    await deleteSubjectNotifications(client, id);
    const event = { type: 'action_assigned', byUserId: member.userId, sendAt: timeBounds.receivedAt, dueDate };
    await notifyOthers(client, [assigneeId], action, event);
    return findAction(client, id);
  });
}

async function insertComment(client, action, timeBounds, { commentedAt, ...fields }) {
  const { id: correctiveActionId, companyId, storeId } = action;
  const content = { ...fields, companyId, storeId, correctiveActionId };
  await requireStorePhoto(client, storeId, content.photoKey);
  const { row, isApplied } = await insertOnce(client, 'corrective_action_comments', {
    ...content,
    commentedAt: clampDeviceTime(commentedAt, timeBounds),
    receivedAt: timeBounds.receivedAt,
  });
  if (Object.entries(content).some(([name, value]) => row[name] !== value)) {
    throw new ConflictError('duplicate', `Comment ${content.id} is stored with different content`);
  }
  if ((await countComments(client, action.id)) > MAX_ACTION_COMMENT_COUNT) {
    const message = `Corrective action ${action.id} already has ${MAX_ACTION_COMMENT_COUNT} comments`;
    throw new ConflictError('comment_limit_reached', message);
  }
  const isAssignee = !action.closedAt && action.assigneeId === row.byUserId;
  if (isApplied && row.isDoneReport && isAssignee) await notifyDoneReport(client, action, row);
  return { ...content, commentedAt: row.commentedAt, receivedAt: row.receivedAt };
}

/** Stores a comment, also on a closed action, because it may have been written offline before the closing. */
export function addComment(dependencies, member, target, fields) {
  return changeAction(dependencies, target, (client, action, timeBounds) =>
    insertComment(client, action, timeBounds, { ...fields, byUserId: member.userId }),
  );
}

/**
 * Keeps the first closing. The same note and photo from the same user is its replay. Any other closing becomes a
 * comment, so that its note and photo are not lost.
 */
export function closeAction(dependencies, { userId }, target, closing) {
  const { note, photoKey, lastAlertId, alertIds, closedAt, writeId, canAwaitResends } = closing;
  return changeAction(dependencies, target, async (client, action, timeBounds) => {
    // The replay of a closing that became a comment can reach the open action to which `lastAlertId` has moved.
    if (await isStoredComment(client, userId, writeId)) return findAction(client, action.id);

    if (!action.closedAt) {
      await requireStorePhoto(client, action.storeId, photoKey);
      if (canAwaitResends) await requireResentAlerts(client, action.storeId, closing);
      await requireActionAlert(client, action.id, lastAlertId);
      const times = { resolvedAt: clampDeviceTime(closedAt, timeBounds), receivedAt: timeBounds.receivedAt };
      await closeOpenAction(client, action, { userId, note, photoKey, lastAlertId, alertIds, ...times });
    } else if (action.closedByUserId !== userId || action.closingNote !== note || action.photoKey !== photoKey) {
      const comment = { note, photoKey, isDoneReport: false, byUserId: userId, commentedAt: closedAt };
      await insertComment(client, action, timeBounds, { ...comment, id: writeId ?? randomUUID() });
    }
    return findAction(client, action.id);
  });
}
