// A manager's changes to one run. `scheduleId` and `date` identify a run that the server may not have created yet.
import { z } from 'zod';
import { allowNull, dateSchema, idSchema, instantSchema, noteSchema } from '../validation/index.js';
import { assigneeSchema } from './scheduleSchemas.js';

const actionFields = {
  writeId: idSchema.optional(),
  actedAt: instantSchema.optional(),
  scheduleId: allowNull(idSchema),
  date: dateSchema.optional(),
};

export const runActionSchema = z.object(actionFields);
export const excuseRunSchema = runActionSchema.extend({ reason: noteSchema.min(1) });
export const extendRunSchema = runActionSchema.extend({ dueAt: instantSchema });
export const reassignRunSchema = assigneeSchema.safeExtend(actionFields);
