/** Invites someone to `stores` as staff, unless `fields` says otherwise. */
export function createInvite(inviter, stores, fields = {}) {
  return inviter.post('/invites', buildInvite(stores, fields));
}

export function buildInvite(stores, fields = {}) {
  const storeIds = stores.map((store) => store.id);
  return { companyId: stores[0].companyId, email: 'bia@example.com', role: 'staff', storeIds, ...fields };
}

export async function listMembers(viewer, company) {
  return (await viewer.get(`/members?company=${company.id}`)).items;
}

/** Returns the sorted names of the stores in the scope of `person`. */
export async function listStoreNames(person) {
  return (await person.get('/stores')).items.map((store) => store.name).sort();
}

export function setAccess(actor, member, role, stores) {
  return actor.send('PUT', `/members/${member.id}`, { role, storeIds: stores.map((store) => store.id) });
}
