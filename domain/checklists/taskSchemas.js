import { z } from 'zod';
import {
  allowNull,
  createTextSchema,
  describeIssue,
  hasUniqueIds,
  idSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  MAX_UNIT_LENGTH,
  nameSchema,
} from '../validation/index.js';
import { EQUIPMENT_KINDS, EQUIPMENT_UNIT } from './equipment.js';

export const EVIDENCE_TYPES = ['photo', 'number', 'check'];
export const MAX_TASK_COUNT = 200;
const MAX_DELAY_MINUTES = 12 * 60;

export const readingSchema = z.number().min(-MAX_QUANTITY).max(MAX_QUANTITY);

export const limitsSchema = z
  .object({ min: allowNull(readingSchema), max: allowNull(readingSchema) })
  .refine(
    ({ min, max }) => min === null || max === null || min <= max,
    describeIssue('max_below_min', 'must not be less than min', ['max']),
  );

const createOptionalTextSchema = (maxLength) =>
  allowNull(createTextSchema(maxLength)).transform((text) => text || null);

const taskFieldsSchema = limitsSchema
  .safeExtend({
    id: idSchema,
    order: z.int().min(0),
    title: nameSchema,
    evidence: z.enum(EVIDENCE_TYPES),
    unit: allowNull(createTextSchema(MAX_UNIT_LENGTH)),
    equipmentKind: allowNull(z.enum(EQUIPMENT_KINDS)),
    usesEquipmentLimits: z.boolean().default(true),
    requireLocation: z.boolean().default(false),
    requirePhoto: z.boolean().default(false),
    allowSkip: z.boolean().default(false),
    section: createOptionalTextSchema(MAX_NAME_LENGTH),
    instructions: createOptionalTextSchema(MAX_NOTE_LENGTH),
    referencePhotoKey: allowNull(idSchema),
    afterTaskId: allowNull(idSchema),
    delayMinutes: allowNull(z.int().min(1).max(MAX_DELAY_MINUTES)),
  })
  .refine(
    ({ afterTaskId, delayMinutes }) => afterTaskId === null || delayMinutes !== null,
    describeIssue('required', 'is required with afterTaskId', ['delayMinutes']),
  )
  .refine(
    ({ equipmentKind, usesEquipmentLimits, unit }) => !equipmentKind || !usesEquipmentLimits || unit === EQUIPMENT_UNIT,
    describeIssue('invalid', `must be ${EQUIPMENT_UNIT} with usesEquipmentLimits`, ['unit']),
  );

/** Runs before validation, because the form hides these fields and could not show their errors. */
function resetInapplicableFields(task) {
  const isNumber = task?.evidence === 'number';
  return {
    ...task,
    ...(!isNumber && { min: null, max: null, unit: null, equipmentKind: null }),
    ...(!task?.afterTaskId && { delayMinutes: null }),
  };
}

export const taskSchema = z.preprocess(resetInapplicableFields, taskFieldsSchema);

function hasOrderedDelays(tasks) {
  return tasks.every(
    ({ afterTaskId }, index) => afterTaskId === null || tasks.slice(0, index).some(({ id }) => id === afterTaskId),
  );
}

export const tasksSchema = z
  .array(taskSchema)
  .min(1)
  .max(MAX_TASK_COUNT)
  .refine(hasUniqueIds, 'task ids must be unique')
  .transform((tasks) => [...tasks].sort((left, right) => left.order - right.order))
  .refine(hasOrderedDelays, describeIssue('delay_out_of_order', 'each afterTaskId must be the id of an earlier task'));
