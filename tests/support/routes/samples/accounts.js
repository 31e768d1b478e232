import { DEMO_PASSWORD } from '../../../../dev/demo/accounts.js';
import { STORE_TAX_ID } from '../../invoiceTeam.js';
import { FIRST_PAGE } from '../requests.js';

const NEW_PASSWORD = 'outra-senha';
const COMPANY_FIELDS = { name: 'Nova Empresa', taxId: STORE_TAX_ID };
const STORE_FIELDS = {
  name: 'Nova Loja',
  timezone: 'America/Recife',
  taxId: STORE_TAX_ID,
  lat: -8.05,
  lng: -34.9,
  radiusM: 100,
  closedDates: ['2026-12-25'],
};

export function buildAccountSamples({ ids, newIds, edit }, { email, inviteCode, resetCode, signInCode }) {
  const companyPage = { company: ids.company, ...FIRST_PAGE };
  const access = { role: 'staff', storeIds: [ids.store] };
  const invite = { id: newIds.invite, companyId: ids.company, email: 'nova@example.com', ...access };
  return {
    'GET /health': {},
    'POST /auth/signup': { body: { name: 'Bia', email: 'nova@example.com', password: NEW_PASSWORD, locale: 'en' } },
    'POST /auth/login': { body: { email, password: DEMO_PASSWORD } },
    'POST /auth/code': { body: { code: signInCode, attemptId: edit.writeId } },
    'POST /auth/logout': {},
    'POST /auth/password-reset': { body: { email } },
    'POST /auth/password-reset/confirm': { body: { email, code: resetCode, password: NEW_PASSWORD } },
    'GET /me': {},
    'GET /sync': {},
    'GET /sync/database': { query: { previousId: '0123456789abcdef' } },
    'PUT /me': { body: { name: 'Beatriz Rocha', locale: 'en' } },
    'PUT /me/password': { body: { currentPassword: DEMO_PASSWORD, newPassword: NEW_PASSWORD } },
    'PUT /me/email': { body: { email: 'nova@example.com', password: DEMO_PASSWORD } },
    'POST /me/email/code': {},
    'POST /me/email/confirm': { body: { code: 'K7QMX2WD9A' } },
    'GET /me/sole-owned-companies': {},
    'DELETE /me': { body: { password: DEMO_PASSWORD } },

    'GET /companies': { query: FIRST_PAGE },
    'POST /companies': { body: { id: newIds.company, ...COMPANY_FIELDS } },
    'PUT /companies/:id': { params: { id: ids.company }, body: { ...COMPANY_FIELDS, ...edit } },
    'DELETE /companies/:id': { params: { id: ids.company }, body: { password: DEMO_PASSWORD } },
    'POST /companies/:id/restore': { params: { id: ids.company } },
    'GET /stores': { query: FIRST_PAGE },
    'POST /stores': { body: { id: newIds.store, companyId: ids.company, copyFromStoreId: ids.store, ...STORE_FIELDS } },
    'PUT /stores/:id': { params: { id: ids.store }, body: { ...STORE_FIELDS, ...edit } },
    'DELETE /stores/:id': { params: { id: ids.store }, body: edit },
    'GET /deleted-stores': { query: companyPage },
    'GET /audit-events': { query: { ...companyPage, subjectType: 'member' } },

    'POST /invites': { body: invite },
    'POST /invites (manager)': { body: { ...invite, role: 'manager' } },
    'POST /invites/accept': { body: { code: inviteCode } },
    'POST /invites/:id/resend': { params: { id: ids.invite } },
    'DELETE /invites/:id': { params: { id: ids.invite } },
    'GET /members': { query: companyPage },
    'PUT /members/:id': { params: { id: ids.staffMember }, body: access },
    'PUT /members/:id (promotion)': { params: { id: ids.staffMember }, body: { ...access, role: 'manager' } },
    'DELETE /members/:id': { params: { id: ids.staffMember }, body: { reassignToUserId: ids.managerUser } },
    'POST /members': { body: { id: newIds.codeMember, companyId: ids.company, name: 'Rita', storeIds: [ids.store] } },
    'POST /members/:id/sign-in-code': { params: { id: ids.codeMember } },
    'POST /members/:id/restore': { params: { id: ids.codeMember } },
    'POST /sign-in-codes': { body: { companyId: ids.company, memberIds: [ids.codeMember] } },
    'GET /devices': { query: { store: ids.store, ...FIRST_PAGE } },
    'DELETE /devices/:id': { params: { id: ids.device }, query: { company: ids.company } },
    'GET /offline-stores': { query: { store: ids.store } },
  };
}
