import { z } from 'zod';
import { CHECKLIST_ROLES } from '../access/index.js';
import {
  allowNull,
  dateSchema,
  hasUniqueIds,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  noteSchema,
  versionSchema,
} from '../validation/index.js';
import { equipmentVersionsSchema } from './equipmentSchemas.js';
import { readingSchema } from './taskSchemas.js';

const MAX_ANSWERS_PER_REQUEST = 500;

export const answerSchema = z
  .object({
    id: idSchema,
    taskDefId: idSchema,
    value: allowNull(z.union([readingSchema, z.boolean()])),
    isSkipped: z.boolean().default(false),
    photoKey: allowNull(idSchema),
    note: allowNull(noteSchema).transform((note) => note || null),
    lat: allowNull(latitudeSchema),
    lng: allowNull(longitudeSchema),
    accuracyM: allowNull(z.number().min(0)),
    isMocked: z.boolean().default(false),
    isClockRolledBack: z.boolean().optional(),
    isClockUnconfirmed: z.boolean().optional(),
    answeredAt: instantSchema,
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), 'lat and lng must be given together');

const answersSchema = z
  .array(answerSchema)
  .max(MAX_ANSWERS_PER_REQUEST)
  .refine(hasUniqueIds, 'answer ids must be unique');

// Apart from sentAt, these describe the run as the device showed it.
const submissionFields = {
  scheduleId: allowNull(idSchema),
  date: dateSchema.optional(),
  templateId: idSchema.optional(),
  templateVersion: versionSchema.optional(),
  equipment: equipmentVersionsSchema.nullish(),
  startAt: instantSchema.optional(),
  dueAt: instantSchema.optional(),
  assigneeId: allowNull(idSchema),
  assigneeRole: allowNull(z.enum(CHECKLIST_ROLES)),
  sentAt: instantSchema.optional(),
};

export const submitAnswersSchema = z.object({ ...submissionFields, answers: answersSchema.min(1) });

export const finishRunSchema = z.object({
  ...submissionFields,
  answers: answersSchema.default([]),
  finishId: idSchema,
  finishedAt: instantSchema,
});

export const createRunSchema = z.object({
  id: idSchema,
  templateId: idSchema,
  templateVersion: versionSchema,
  storeId: idSchema,
  date: dateSchema,
});
