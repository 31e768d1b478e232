import { z } from 'zod';
import {
  allowNull,
  dateSchema,
  describeIssue,
  editFields,
  idSchema,
  instantSchema,
  noteSchema,
} from '../validation/index.js';

export const MAX_ACTION_COMMENT_COUNT = 200;

const assignmentFields = { assigneeId: idSchema, dueDate: dateSchema };

/** The server accepts a past `dueDate`, because an assignment can wait in a device's queue for days. */
export function createAssignmentFormSchema(today) {
  return z
    .object(assignmentFields)
    .refine(
      ({ dueDate }) => dueDate >= today,
      describeIssue('due_date_past', `must not be before ${today}`, ['dueDate']),
    );
}

export const assignActionSchema = z.object({
  ...assignmentFields,
  ...editFields,
  assignedAt: instantSchema.optional(),
});

/** What a user enters to comment on an action, report it done or close it. */
export const actionNoteSchema = z.object({ note: noteSchema.min(1), photoKey: allowNull(idSchema) });

export const actionCommentSchema = actionNoteSchema.extend({
  id: idSchema,
  isDoneReport: z.boolean().default(false),
  commentedAt: instantSchema.optional(),
});

export const closeActionSchema = actionNoteSchema.extend({
  lastAlertId: allowNull(idSchema),
  alertIds: z.array(idSchema).optional(),
  closedAt: instantSchema.optional(),
  writeId: editFields.writeId,
});
