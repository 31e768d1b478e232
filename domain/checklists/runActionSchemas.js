// A manager's changes to one run. `scheduleId` and `date` identify a run that the server may not have created yet.
import { z } from 'zod';
import {
  allowNull,
  dateSchema,
  describeIssue,
  idSchema,
  instantSchema,
  noteSchema,
  timeOfDaySchema,
} from '../validation/index.js';
import { getExtendedDueAt, isValidExtension } from './runChanges.js';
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

export function createExtensionFormSchema(run, now) {
  const dueTime = timeOfDaySchema
    .refine((time) => getExtendedDueAt(run, time, now) > now, describeIssue('extension_in_past', 'must be ahead'))
    .refine(
      (time) => isValidExtension(run, getExtendedDueAt(run, time, now)),
      describeIssue('extension_too_long', "must be no later than the day after the run's date"),
    );
  return z.object({ dueTime });
}
