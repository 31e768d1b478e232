import { MAX_EQUIPMENT_COUNT } from '@prumo/domain/checklists';
import { listFieldChanges } from '@prumo/domain/collections';
import { runTransaction } from '../../database/pool.js';
import { lockRow } from '../../database/rows.js';
import { deleteVersioned, insertOnce, updateVersioned } from '../../database/writes.js';
import { ConflictError } from '../../http/errors.js';
import { insertAuditEvent } from '../audit/queries.js';
import { countStoreEquipment, findEquipment, insertEquipmentVersion } from './queries.js';

function insertEquipmentEvent(client, member, { id, name, storeId }, { action, changes, createdAt }) {
  const details = { name, storeId, changes };
  return insertAuditEvent(client, member, { subjectType: 'equipment', subjectId: id, action, details, createdAt });
}

async function requireEquipmentCapacity(client, storeId) {
  await lockRow(client, 'stores', storeId);
  if ((await countStoreEquipment(client, storeId)) > MAX_EQUIPMENT_COUNT) {
    const message = `Store ${storeId} already has ${MAX_EQUIPMENT_COUNT} pieces of equipment`;
    throw new ConflictError('equipment_limit_reached', message);
  }
}

export function createEquipment({ pool, clock }, member, { id, storeId, kind, ...content }) {
  return runTransaction(pool, async (client) => {
    const { companyId } = member;
    const { row, isApplied } = await insertOnce(client, 'equipment', { id, companyId, storeId, kind });
    if (isApplied) {
      await requireEquipmentCapacity(client, storeId);
      await insertEquipmentVersion(client, row, content, clock.now());
      await insertEquipmentEvent(client, member, { ...row, ...content }, { action: 'created', createdAt: clock.now() });
    }
    return findEquipment(client, id);
  });
}

export function editEquipment({ pool, clock }, member, id, { writeId, baseVersion, baseWriteIds, ...content }) {
  return runTransaction(pool, async (client) => {
    await lockRow(client, 'equipment', id);
    const changes = listFieldChanges(await findEquipment(client, id), content);
    const { row, isApplied } = await updateVersioned(client, 'equipment', id, { writeId, baseVersion, baseWriteIds });
    if (isApplied) {
      const event = { action: 'updated', changes, createdAt: clock.now() };
      await insertEquipmentVersion(client, row, content, clock.now());
      await insertEquipmentEvent(client, member, { ...row, ...content }, event);
    }
    return findEquipment(client, id);
  });
}

export function deleteEquipment({ pool, clock }, member, id, edit) {
  return runTransaction(pool, async (client) => {
    const deletedAt = clock.now();
    const { isApplied } = await deleteVersioned(client, 'equipment', id, { ...edit, deletedAt });
    if (!isApplied) return;

    const equipment = await findEquipment(client, id);
    await insertEquipmentEvent(client, member, equipment, { action: 'deleted', createdAt: deletedAt });
  });
}
