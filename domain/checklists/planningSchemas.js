import { z } from 'zod';
import { CHECKLIST_ROLES } from '../access/index.js';
import { editFields, idSchema, nameSchema } from '../validation/index.js';
import { tasksSchema } from './taskSchemas.js';

export const templateFieldsSchema = z.object({
  name: nameSchema,
  allowUnscheduled: z.boolean().optional(),
  unscheduledRoles: z
    .array(z.enum(CHECKLIST_ROLES))
    .min(1)
    .transform((roles) => CHECKLIST_ROLES.filter((role) => roles.includes(role)))
    .optional(),
  isScored: z.boolean().optional(),
  tasks: tasksSchema,
});
export const createTemplateSchema = templateFieldsSchema.extend({ id: idSchema, companyId: idSchema });
export const editTemplateSchema = templateFieldsSchema.extend(editFields);
