import { KITCHEN_ROLES, MANAGER_ROLES, OWNER_ROLES } from '@prumo/domain/access';
import { markNotificationsRead } from '../../../../src/state/notifications/thunks';
import { saveLocale } from '../../../../src/state/profile/thunks';
import { updateCompany, updateStore } from '../../../../src/state/stores/thunks';

async function renameCompany({ dispatch, listRecords, openRecord, marker }) {
  const company = openRecord(listRecords('company'));
  await dispatch(updateCompany(company, { name: marker }));
  return { previousMarker: company.name };
}

async function renameStore({ dispatch, store, openRecord, marker }) {
  const openedStore = openRecord([store]);
  await dispatch(updateStore(openedStore, { name: marker }));
  return { previousMarker: openedStore.name };
}

async function changeLocale({ dispatch, drawItem }) {
  await dispatch(saveLocale(drawItem(['en', 'pt-BR']), 'Idioma'));
}

async function readNotification({ dispatch, listRecords, drawItem }) {
  const notification = drawItem(listRecords('notification'));
  if (!notification) return undefined;
  await dispatch(markNotificationsRead([notification]));
  // Assigning a corrective action again deletes its notification, and so can a restore.
  return {
    storedSql: 'SELECT WHERE NOT EXISTS (SELECT FROM notifications WHERE id = $1 AND read_at IS NULL)',
    values: [notification.id],
  };
}

export default {
  commands: [
    { type: 'company/save', roles: OWNER_ROLES, run: renameCompany },
    { type: 'store/save', roles: MANAGER_ROLES, run: renameStore },
    { type: 'profile/saveLocale', roles: KITCHEN_ROLES, run: changeLocale },
    { type: 'notification/markRead', roles: KITCHEN_ROLES, run: readNotification },
  ],
};
