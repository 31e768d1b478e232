import { sendOnlineWrite } from '../sync/thunks';

export const acceptInvite = (fields) => sendOnlineWrite('POST', '/invites/accept', fields);
export const createInvite = (fields) => sendOnlineWrite('POST', '/invites', fields);
export const resendInvite = (invite) => sendOnlineWrite('POST', `/invites/${invite.id}/resend`);
export const revokeInvite = (invite) => sendOnlineWrite('DELETE', `/invites/${invite.id}`);
export const updateMember = (member, fields) => sendOnlineWrite('PUT', `/members/${member.id}`, fields);

export function removeMember(member, reassignToUserId) {
  return sendOnlineWrite('DELETE', `/members/${member.id}`, { reassignToUserId });
}
