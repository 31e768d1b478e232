import { buildEquipmentList } from '@prumo/domain/checklists';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecordsWhere } from '../records/selectors';

export const selectStoreEquipment = (state, storeId) => selectRecordsWhere(state, 'equipment', 'storeId', storeId);

/** Returns the version that the server will give `equipment` once it has this device's unsent saves. */
function predictVersion({ version, pendingEdit }) {
  if (!pendingEdit) return version;
  return (pendingEdit.isNew ? 0 : version) + pendingEdit.writeIds.length;
}

/** Selects the equipment list that a new run in `storeId` asks about, with this device's unsent changes. */
export const selectEquipmentList = createSelector(selectStoreEquipment, (storeEquipment) =>
  buildEquipmentList(storeEquipment.map((equipment) => ({ ...equipment, version: predictVersion(equipment) }))),
);
