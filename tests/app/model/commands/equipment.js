import { MANAGER_ROLES } from '@prumo/domain/access';
import { createEquipment, createSchedule, createTemplate, FRIDGE_TASK } from '../../../../dev/demo/checklists';
import { deleteEquipment, saveEquipment } from '../../../../src/state/checklists/equipmentThunks';
import expectDeleted from './expectDeleted';

/** The commands of checklists answer these runs while the equipment changes. */
async function createData({ owner, company, store, otherStore }) {
  const template = await createTemplate(owner, company.id, { tasks: [FRIDGE_TASK], allowUnscheduled: true });
  for (const equippedStore of [store, otherStore]) {
    await createEquipment(owner, equippedStore);
    await createSchedule(owner, template, equippedStore, { weekdays: [1], startTime: '06:00' });
  }
}

async function addEquipment({ dispatch, store, marker }) {
  const fields = { storeId: store.id, name: marker, kind: 'fridge', min: 0, max: 5, isInService: true };
  const id = await dispatch(saveEquipment(null, fields));
  return { storedSql: 'SELECT FROM equipment WHERE id = $1', values: [id] };
}

async function editEquipment({ dispatch, listRecords, openRecord, drawChance, marker }) {
  const equipment = openRecord(listRecords('equipment'));
  if (!equipment) return undefined;
  const { storeId, kind, min, max } = equipment;
  await dispatch(saveEquipment(equipment, { storeId, kind, min, max, name: marker, isInService: drawChance(70) }));
  return { previousMarker: equipment.name };
}

async function removeEquipment({ dispatch, listRecords, openRecord }) {
  const equipment = openRecord(listRecords('equipment'));
  if (!equipment) return undefined;
  await dispatch(deleteEquipment(equipment));
  return expectDeleted('equipment', equipment.id);
}

export default {
  createData,
  commands: [
    { type: 'equipment/save', roles: MANAGER_ROLES, run: addEquipment },
    { type: 'equipment/save', roles: MANAGER_ROLES, run: editEquipment },
    { type: 'equipment/delete', roles: MANAGER_ROLES, run: removeEquipment },
  ],
};
