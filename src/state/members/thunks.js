import { selectActiveMembership } from '../scope/selectors';
import { sendOnlineWrite } from '../sync/thunks';

export const acceptInvite = (fields) => sendOnlineWrite('POST', '/invites/accept', fields);
export const createInvite = (fields) => sendOnlineWrite('POST', '/invites', fields);
export const resendInvite = (invite) => sendOnlineWrite('POST', `/invites/${invite.id}/resend`);
export const revokeInvite = (invite) => sendOnlineWrite('DELETE', `/invites/${invite.id}`);
export const createMember = (fields) => sendOnlineWrite('POST', '/members', fields);
export const issueSignInCode = (member) => sendOnlineWrite('POST', `/members/${member.id}/sign-in-code`);
export const restoreMember = (member) => sendOnlineWrite('POST', `/members/${member.id}/restore`);
export const updateMember = (member, fields) => sendOnlineWrite('PUT', `/members/${member.id}`, fields);

export function removeMember(member, reassignToUserId) {
  return sendOnlineWrite('DELETE', `/members/${member.id}`, { reassignToUserId });
}

export function issueSignInCodes(companyId, members) {
  return sendOnlineWrite('POST', '/sign-in-codes', { companyId, memberIds: members.map((member) => member.id) });
}

/** Ends the access of `device` to the company of the active store. */
export function revokeDevice(device) {
  return (dispatch, getState, { api }) =>
    api.delete(`/devices/${device.id}?company=${selectActiveMembership(getState()).companyId}`);
}
