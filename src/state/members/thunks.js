import { listsInvalidated } from '../lists/slice';
import { refetchList } from '../lists/thunks';
import { sendScopeWrite } from '../scope/thunks';
import { getMembersSource } from './sources';

function sendMemberWrite(companyId, method, path, body) {
  return async (dispatch) => {
    const response = await dispatch(sendScopeWrite(method, path, body));
    await dispatch(refetchList(getMembersSource(companyId)));
    // A change of access also moves schedules and runs to other people.
    dispatch(listsInvalidated());
    return response;
  };
}

export const acceptInvite = (fields) => sendScopeWrite('POST', '/invites/accept', fields);

export function createInvite(fields) {
  return sendMemberWrite(fields.companyId, 'POST', '/invites', fields);
}

export function resendInvite(invite) {
  return sendMemberWrite(invite.companyId, 'POST', `/invites/${invite.id}/resend`);
}

export function revokeInvite(invite) {
  return sendMemberWrite(invite.companyId, 'DELETE', `/invites/${invite.id}`);
}

export function updateMember(member, fields) {
  return sendMemberWrite(member.companyId, 'PUT', `/members/${member.id}`, fields);
}

export function removeMember(member, reassignToUserId) {
  return sendMemberWrite(member.companyId, 'DELETE', `/members/${member.id}`, { reassignToUserId });
}
