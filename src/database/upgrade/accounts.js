import { convertRecordWrite, tagRecords } from './convertRecordWrite';

function convertLists({ listRecords }, { userId }) {
  const profiles = listRecords(/^\/me$/).map(({ document }) => ({ ...document, id: userId }));
  const settings = listRecords(/^activeStoreId$/).map(({ document }) => ({ id: 'recentStoreIds', value: [document] }));
  return {
    records: [
      ...tagRecords('profile', profiles),
      ...tagRecords('company', listRecords(/^\/companies$/)),
      ...tagRecords('store', listRecords(/^\/(stores$|deleted-stores\?)/)),
      ...tagRecords('member', listRecords(/^\/members\?/)),
      ...tagRecords('notification', listRecords(/^\/notifications\?/)),
    ],
    localRecords: [
      ...tagRecords('setting', settings),
      ...tagRecords('readReminder', listRecords(/^readReminders$/)),
      ...tagRecords('notificationPreference', listRecords(/^notificationPreferences$/)),
    ],
  };
}

function convertItem(item) {
  const { path, body } = item.request ?? {};
  if (path === '/me') return [{ type: 'profile/saveLocale', payload: { ...body, languageName: item.summary.name } }];
  if (path === '/notifications/read') return [{ type: 'notification/markRead', payload: body }];
  return (
    convertRecordWrite(item, { recordType: 'company', collectionPath: '/companies' }) ??
    convertRecordWrite(item, { recordType: 'store', collectionPath: '/stores' })
  );
}

export default { convertLists, convertItem };
