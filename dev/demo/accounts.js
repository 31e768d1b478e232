// Creates accounts, companies and stores through the API. The demo data and the tests both use these.
import { randomUUID } from 'node:crypto';
import { createApiClient } from '../server/apiClient.js';

export const DEMO_PASSWORD = 'prumo-demo';

/** Posts `body` to a route that opens a session, and returns that session's API client with its `user`. */
async function openSession(apiUrl, path, body) {
  const { token, user } = await createApiClient(apiUrl).post(path, body);
  return { ...createApiClient(apiUrl, token), user };
}

export function signUpUnconfirmedUser(apiUrl, fields = {}) {
  const profile = { name: 'Olívia Prado', email: `${randomUUID()}@example.com`, password: DEMO_PASSWORD, ...fields };
  return openSession(apiUrl, '/auth/signup', profile);
}

/** Signs up a user and confirms their address. On the production server, which has no /dev routes, it stays unconfirmed. */
export async function signUpUser(apiUrl, fields) {
  const person = await signUpUnconfirmedUser(apiUrl, fields);
  const { status, body } = await person.send('POST', `/dev/users/${person.user.id}/confirm-email`);
  return status === 404 ? person : { ...person, user: body };
}

/** Returns `person` with a new session, as on another device. */
export async function signInAgain(person, password = DEMO_PASSWORD) {
  return { ...person, ...(await openSession(person.apiUrl, '/auth/login', { email: person.user.email, password })) };
}

export function signInWithCode(apiUrl, code) {
  return openSession(apiUrl, '/auth/code', { code });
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

/** Adds a staff member without an e-mail address to `stores`, and returns the member with their sign-in `code`. */
export function createCodeMember(manager, stores, fields = {}) {
  const storeIds = stores.map((store) => store.id);
  const { companyId } = stores[0];
  return manager.post('/members', { id: randomUUID(), companyId, name: 'José Ferreira', storeIds, ...fields });
}

/** Syncs as `person` with a device's report, and returns the device's id. */
export async function reportDevice(person, fields = {}) {
  const report = { deviceId: randomUUID(), deviceModel: 'moto e22', appVersion: '1.2.0', unsentCount: 0, ...fields };
  await person.get(`/sync?${new URLSearchParams(report)}`);
  return report.deviceId;
}
