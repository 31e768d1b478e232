import { EQUIPMENT_UNIT } from '@prumo/domain/checklists';
import defineRecordOperations from '../queue/defineRecordOperations';

export const equipmentOperations = defineRecordOperations({
  recordType: 'equipment',
  collectionPath: '/equipment',
  labelKey: 'uploads.equipment',
  describeFields: ({ name, min, max, isInService }, { t, formatters }) => ({
    [t('common.name')]: name,
    [t('equipment.limits')]: formatters.formatRange({ min, max, unit: EQUIPMENT_UNIT }),
    [t('equipment.inService')]: formatters.formatBoolean(isInService),
  }),
});

export const { saveRecord: saveEquipment, deleteRecord: deleteEquipment } = equipmentOperations;
