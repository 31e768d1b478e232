import { z } from 'zod';
import { normalizeText } from '../input/index.js';
import { describeIssue, editFields, hasUniqueIds, idSchema, nameSchema, versionSchema } from '../validation/index.js';
import { EQUIPMENT_KINDS } from './equipment.js';
import { limitsSchema } from './taskSchemas.js';

export const MAX_EQUIPMENT_COUNT = 200;

/** `kind` is not among these, because readings of one piece of equipment must stay comparable. */
const editableFieldsSchema = limitsSchema.safeExtend({ name: nameSchema, isInService: z.boolean().default(true) });

export const equipmentFieldsSchema = editableFieldsSchema.safeExtend({ kind: z.enum(EQUIPMENT_KINDS) });
export const createEquipmentSchema = equipmentFieldsSchema.safeExtend({ id: idSchema, storeId: idSchema });
export const editEquipmentSchema = editableFieldsSchema.safeExtend(editFields);

/** Only the form rejects one of `otherNames`. The server accepts it, because two devices can add one name offline. */
export function createEquipmentFormSchema(otherNames) {
  return equipmentFieldsSchema.refine(
    ({ name }) => !otherNames.map(normalizeText).includes(normalizeText(name)),
    describeIssue('equipment_name_taken', 'must be unique in the store', ['name']),
  );
}

/** Identifies the equipment list that a device showed. The server reads the names and limits from its own rows. */
export const equipmentVersionsSchema = z
  .array(z.object({ id: idSchema, version: versionSchema }))
  .max(MAX_EQUIPMENT_COUNT)
  .refine(hasUniqueIds, 'equipment ids must be unique');
