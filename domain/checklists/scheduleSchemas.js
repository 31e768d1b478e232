import { z } from 'zod';
import { CHECKLIST_ROLES } from '../access/index.js';
import {
  allowNull,
  dateSchema,
  describeIssue,
  editFields,
  hasUniqueIds,
  idSchema,
  storeIdsSchema,
  timeOfDaySchema,
} from '../validation/index.js';
import { formatWindow } from './windows.js';

export const MAX_WINDOW_COUNT = 24;
export const MAX_MONTH_INTERVAL = 12;

const weekdaysSchema = z.array(z.int().min(0).max(6)).transform((weekdays) => [...new Set(weekdays)].sort());
const windowFields = { startTime: timeOfDaySchema, dueTime: timeOfDaySchema };

export const assigneeSchema = z
  .object({ assigneeId: allowNull(idSchema), assigneeRole: allowNull(z.enum(CHECKLIST_ROLES)) })
  .refine(
    ({ assigneeId, assigneeRole }) => (assigneeId === null) !== (assigneeRole === null),
    describeIssue('required', 'exactly one of assigneeId and assigneeRole is required', ['assigneeId']),
  );

const scheduleFieldsSchema = assigneeSchema.safeExtend({
  templateId: idSchema,
  weekdays: weekdaysSchema,
  ...windowFields,
  active: z.boolean().default(true),
});

/** Only the schedule of a monthly routine has no weekdays. */
export const standaloneScheduleSchema = scheduleFieldsSchema.refine(
  ({ weekdays }) => weekdays.length > 0,
  describeIssue('required', 'must not be empty', ['weekdays']),
);
export const createScheduleSchema = standaloneScheduleSchema.safeExtend({ id: idSchema, storeId: idSchema });
export const editScheduleSchema = scheduleFieldsSchema.safeExtend(editFields);
export const multiStoreScheduleSchema = standaloneScheduleSchema.safeExtend({ storeIds: z.array(idSchema).min(1) });

export const windowsSchema = z
  .array(z.object({ id: idSchema, ...windowFields }))
  .min(1)
  .max(MAX_WINDOW_COUNT)
  .refine(hasUniqueIds, 'window ids must be unique')
  .refine(
    (windows) => new Set(windows.map(formatWindow)).size === windows.length,
    describeIssue('duplicate_window', 'must not have two windows with the same times'),
  );

export const routineFieldsSchema = z
  .object({
    templateId: idSchema,
    storeIds: storeIdsSchema
      .refine((storeIds) => storeIds.length > 0, describeIssue('store_required', 'must not be empty'))
      .nullable(),
    assigneeRole: z.enum(CHECKLIST_ROLES),
    assigneeId: idSchema.nullish(),
    windows: windowsSchema,
    weekdays: weekdaysSchema.nullish().transform((weekdays) => weekdays ?? []),
    monthDay: allowNull(z.int().min(1).max(31)),
    monthInterval: allowNull(z.int().min(1).max(MAX_MONTH_INTERVAL)).transform((monthInterval) => monthInterval ?? 1),
    startDate: dateSchema.optional(),
    active: z.boolean().default(true),
    allowStoreTimes: z.boolean().default(false),
    adoptSchedules: z.boolean().default(false),
  })
  .refine(
    ({ weekdays, monthDay }) => (weekdays.length === 0) !== (monthDay === null),
    describeIssue('required', 'exactly one of weekdays and monthDay is required', ['weekdays']),
  );
export const createRoutineSchema = routineFieldsSchema.safeExtend({ id: idSchema, companyId: idSchema });
export const editRoutineSchema = routineFieldsSchema.safeExtend(editFields);
