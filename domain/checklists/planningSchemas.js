import { z } from 'zod';
import { CHECKLIST_ROLES } from '../access/index.js';
import {
  allowNull,
  createTextSchema,
  describeIssue,
  editFields,
  hasUniqueIds,
  idSchema,
  MAX_QUANTITY,
  MAX_UNIT_LENGTH,
  nameSchema,
} from '../validation/index.js';

export const EVIDENCE_TYPES = ['photo', 'number', 'check'];
export const MAX_TASK_COUNT = 200;

export const readingSchema = z.number().min(-MAX_QUANTITY).max(MAX_QUANTITY);

const taskFieldsSchema = z
  .object({
    id: idSchema,
    order: z.int().min(0),
    title: nameSchema,
    evidence: z.enum(EVIDENCE_TYPES),
    min: allowNull(readingSchema),
    max: allowNull(readingSchema),
    unit: allowNull(createTextSchema(MAX_UNIT_LENGTH)),
    requireLocation: z.boolean().default(false),
    requirePhoto: z.boolean().default(false),
    allowSkip: z.boolean().default(false),
  })
  .refine(
    ({ min, max }) => min === null || max === null || min <= max,
    describeIssue('max_below_min', 'must not be less than min', ['max']),
  );

// Limits are dropped before validation, because the form hides their fields and errors for other evidence types.
export const taskSchema = z.preprocess(
  (task) => (task?.evidence === 'number' ? task : { ...task, min: null, max: null, unit: null }),
  taskFieldsSchema,
);

export const templateFieldsSchema = z.object({
  name: nameSchema,
  allowUnscheduled: z.boolean().optional(),
  unscheduledRoles: z
    .array(z.enum(CHECKLIST_ROLES))
    .min(1)
    .transform((roles) => CHECKLIST_ROLES.filter((role) => roles.includes(role)))
    .optional(),
  tasks: z
    .array(taskSchema)
    .min(1)
    .max(MAX_TASK_COUNT)
    .refine(hasUniqueIds, 'task ids must be unique')
    .transform((tasks) => [...tasks].sort((left, right) => left.order - right.order)),
});
export const createTemplateSchema = templateFieldsSchema.extend({ id: idSchema, companyId: idSchema });
export const editTemplateSchema = templateFieldsSchema.extend(editFields);
