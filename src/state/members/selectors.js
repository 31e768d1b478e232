import { selectRecordsWhere } from '../records/selectors';

/** Selects the company's members and invites that the user can see. Only owners and managers have them. */
export const selectMembers = (state, companyId) => selectRecordsWhere(state, 'member', 'companyId', companyId);
