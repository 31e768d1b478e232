import { randomUUID } from 'node:crypto';
import { runTransaction } from '../../database/pool.js';
import { insertRow } from '../../database/rows.js';
import { insertOnce } from '../../database/writes.js';
import { ForbiddenError } from '../../http/errors.js';
import { insertAuditEvent } from '../audit/queries.js';
import { findMemberByUser } from '../members/queries.js';

export function createCompany({ pool, clock }, user, fields) {
  return runTransaction(pool, async (client) => {
    const createdAt = clock.now();
    const { row: company, isApplied } = await insertOnce(client, 'companies', { ...fields, createdAt });
    if (isApplied) {
      const owner = { id: randomUUID(), companyId: company.id, userId: user.id, role: 'owner', status: 'active' };
      await insertRow(client, 'members', { ...owner, createdAt });
      return company;
    }

    const member = await findMemberByUser(client, company.id, user.id);
    if (member?.role !== 'owner' || member.status !== 'active') {
      throw new ForbiddenError(`id ${company.id} belongs to another company`);
    }
    return company;
  });
}

export function createStore({ pool, clock }, member, fields) {
  return runTransaction(pool, async (client) => {
    const createdAt = clock.now();
    const { row: store, isApplied } = await insertOnce(client, 'stores', { ...fields, createdAt });
    if (isApplied) {
      const event = { subjectType: 'store', subjectId: store.id, action: 'created', details: { name: store.name } };
      await insertAuditEvent(client, member, { ...event, createdAt });
    }
    return store;
  });
}
