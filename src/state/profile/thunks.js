import { enqueueWrites } from '../queue/thunks';
import { sendScopeWrite } from '../scope/thunks';

/** Queues `locale` as the language of the user's e-mails. `languageName` names the item while it is unsent. */
export function saveLocale(locale, languageName) {
  return (dispatch, getState, { userId }) =>
    dispatch(
      enqueueWrites([
        {
          recordId: `locale:${userId}`,
          request: { method: 'PUT', path: '/me', body: { locale } },
          summary: { labelKey: 'uploads.language', name: languageName },
        },
      ]),
    );
}

export function changePassword(passwords) {
  return (dispatch, getState, { api }) => api.put('/me/password', passwords);
}

export function deleteCompany(companyId, password) {
  return sendScopeWrite('DELETE', `/companies/${companyId}`, { password });
}
