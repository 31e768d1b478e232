// Creates accounts, companies and stores through the API. The demo data and the tests both use these.
import { randomUUID } from 'node:crypto';
import { createApiClient } from '../server/apiClient.js';

export const DEMO_PASSWORD = 'prumo-demo';

/** Returns an API client that is signed in as a new user, with that user as `user`. */
export async function signUpUser(apiUrl, fields = {}) {
  const profile = { name: 'Olívia Prado', email: `${randomUUID()}@example.com`, password: DEMO_PASSWORD, ...fields };
  const { token, user } = await createApiClient(apiUrl).post('/auth/signup', profile);
  return { ...createApiClient(apiUrl, token), user };
}

export function createCompany(owner, fields = {}) {
  return owner.post('/companies', { id: randomUUID(), name: 'Grupo Tempero', taxId: '11222333000181', ...fields });
}

export function createStore(owner, company, fields = {}) {
  const store = { id: randomUUID(), companyId: company.id, name: 'Centro', timezone: 'America/Sao_Paulo', ...fields };
  return owner.post('/stores', store);
}

/** Signs up a user who accepts an invite from `inviter` to `stores`, and returns their API client. */
export async function addMember(inviter, role, stores, profile) {
  const invitee = await signUpUser(inviter.apiUrl, profile);
  const storeIds = stores.map((store) => store.id);
  const { companyId } = stores[0];
  const { code } = await inviter.post('/invites', { companyId, email: invitee.user.email, role, storeIds });
  return { ...invitee, member: await invitee.post('/invites/accept', { code }) };
}
