import { z } from 'zod';
import { dateSchema, describeIssue, idSchema, instantSchema, noteSchema } from '../validation/index.js';
import { countPeriodDays, MAX_PERIOD_DAY_COUNT } from './periods.js';

export const ALERT_STATUSES = ['open', 'resolved'];
export const REPORT_FORMATS = ['pdf', 'csv'];
export const MAX_THUMBNAILS_PER_REQUEST = 20;

export const resolveAlertSchema = z.object({ note: noteSchema.min(1), resolvedAt: instantSchema.optional() });

export const periodSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, describeIssue('period_reversed', 'must not be before from', ['to']))
  .refine(
    (period) => countPeriodDays(period) <= MAX_PERIOD_DAY_COUNT,
    describeIssue('period_too_long', `the period must not exceed ${MAX_PERIOD_DAY_COUNT} days`, ['to']),
  );

export const reportOptionsSchema = periodSchema.safeExtend({
  storeId: idSchema,
  format: z.enum(REPORT_FORMATS),
  templateIds: z.array(idSchema),
  includesAnswers: z.boolean(),
  includesPhotos: z.boolean(),
});
