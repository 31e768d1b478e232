import { randomUUID } from 'node:crypto';
import { listFieldChanges } from '@prumo/domain/collections';
import { runTransaction } from '../../database/pool.js';
import { insertRow } from '../../database/rows.js';
import { deleteVersioned, insertOnce, updateVersioned } from '../../database/writes.js';
import { ForbiddenError } from '../../http/errors.js';
import { requireWritableStores } from '../../http/scope.js';
import { insertAuditEvent } from '../audit/queries.js';
import { isSessionRevoked } from '../devices/queries.js';
import { assignUnmatchedInvoices } from '../invoices/service.js';
import { findMemberByUser } from '../members/queries.js';
import { copyStoreProducts } from '../products/overrideQueries.js';
import { removeRoutineStore } from '../routines/queries.js';
import { addStoreToRoutines } from '../routines/service.js';
import { runPlanningTransaction } from '../schedules/service.js';
import { copyStoreSchedules, syncStoreRuns } from '../schedules/storeChanges.js';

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
    const isOwner = member?.role === 'owner' && member.status === 'active';
    if (!isOwner || company.deletedAt || (await isSessionRevoked(client, user.session.id, company.id))) {
      throw new ForbiddenError(`id ${company.id} belongs to another company`);
    }
    return company;
  });
}

function listUpdateChanges({ row, previousRow }) {
  return listFieldChanges(previousRow, row).filter(({ field }) => field !== 'version');
}

/** Records `update`, a result of `updateVersioned`, unless it changed nothing. */
async function insertUpdateEvent(client, member, { subjectType, update, now }) {
  const changes = listUpdateChanges(update);
  if (changes.length === 0) return;

  const details = { name: update.row.name, changes };
  const event = { subjectType, subjectId: update.row.id, action: 'updated', details, createdAt: now };
  await insertAuditEvent(client, member, event);
}

function insertStoreEvent(client, member, { store, action, now }) {
  const event = { subjectType: 'store', subjectId: store.id, action, details: { name: store.name }, createdAt: now };
  return insertAuditEvent(client, member, event);
}

export function updateCompany({ pool, clock }, member, fields) {
  return runTransaction(pool, async (client) => {
    const update = await updateVersioned(client, 'companies', member.companyId, fields);
    await insertUpdateEvent(client, member, { subjectType: 'company', update, now: clock.now() });
    return update.row;
  });
}

export function createStore(dependencies, member, { copyFromStoreId, ...fields }) {
  if (copyFromStoreId) requireWritableStores(member, [copyFromStoreId]);

  return runPlanningTransaction(dependencies, member, async (client, now) => {
    const { row: store, isApplied } = await insertOnce(client, 'stores', { ...fields, createdAt: now });
    if (!isApplied) return store;

    await insertStoreEvent(client, member, { store, action: 'created', now });
    await assignUnmatchedInvoices(client, store);
    await addStoreToRoutines(client, member, { store, fromStoreId: copyFromStoreId, now });
    if (copyFromStoreId) {
      await copyStoreProducts(client, { fromStoreId: copyFromStoreId, toStoreId: store.id });
      await copyStoreSchedules(client, member, { fromStoreId: copyFromStoreId, store, now });
    }
    return store;
  });
}

export function updateStore(dependencies, member, storeId, fields) {
  return runPlanningTransaction(dependencies, member, async (client, now) => {
    const update = await updateVersioned(client, 'stores', storeId, fields);
    const changedFields = listUpdateChanges(update).map(({ field }) => field);
    // The CNPJ selects the invoices that a store imports, so with another store's a manager could read those.
    if (changedFields.includes('taxId') && member.role !== 'owner') {
      throw new ForbiddenError('Changing taxId requires role owner');
    }

    await insertUpdateEvent(client, member, { subjectType: 'store', update, now });
    if (changedFields.includes('taxId')) await assignUnmatchedInvoices(client, update.row);
    if (changedFields.includes('timezone') || changedFields.includes('closedDates')) {
      await syncStoreRuns(client, member, { previousStore: update.previousRow, store: update.row, now });
    }
    return update.row;
  });
}

export function deleteStore(dependencies, member, storeId, edit) {
  return runPlanningTransaction(dependencies, member, async (client, now) => {
    const { row: store, isApplied } = await deleteVersioned(client, 'stores', storeId, { ...edit, deletedAt: now });
    if (!isApplied) return;

    await insertStoreEvent(client, member, { store, action: 'deleted', now });
    await removeRoutineStore(client, store);
    await syncStoreRuns(client, member, { previousStore: { ...store, deletedAt: null }, store, now });
  });
}
