import defineOperation from '../queue/defineOperation';
import { enqueueOperations } from '../queue/thunks';
import { sendOnlineWrite } from '../sync/thunks';

export const buildSaveLocaleOperation = defineOperation({
  type: 'profile/saveLocale',
  describeOperation: ({ languageName }) => ({ labelKey: 'uploads.language', name: languageName }),
  getSubjectId: () => 'locale',
  applyOperation(records, { payload: { locale }, userId }) {
    records.update('profile', userId, { user: { ...records.get('profile', userId)?.user, locale } });
  },
  buildRequests: ({ payload: { locale } }) => [{ method: 'PUT', path: '/me', body: { locale } }],
});

/** Queues `locale` as the language of the user's e-mails. `languageName` names the item while it is unsent. */
export function saveLocale(locale, languageName) {
  return enqueueOperations([buildSaveLocaleOperation({ locale, languageName })]);
}

export const changeName = (fields) => sendOnlineWrite('PUT', '/me', fields);
export const changeEmail = (fields) => sendOnlineWrite('PUT', '/me/email', fields);
export const confirmEmail = (fields) => sendOnlineWrite('POST', '/me/email/confirm', fields);

export function requestConfirmationCode() {
  return (dispatch, getState, { api }) => api.post('/me/email/code');
}

export function changePassword(passwords) {
  return (dispatch, getState, { api }) => api.put('/me/password', passwords);
}

export function deleteCompany(companyId, password) {
  return sendOnlineWrite('DELETE', `/companies/${companyId}`, { password });
}

export const restoreCompany = (companyId) => sendOnlineWrite('POST', `/companies/${companyId}/restore`);
