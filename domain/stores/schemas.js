import { z } from 'zod';
import {
  dateSchema,
  describeIssue,
  editFields,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  taxIdSchema,
  timezoneSchema,
} from '../validation/index.js';

const MAX_RADIUS_M = 100_000;
const MAX_CLOSED_DATE_COUNT = 2000;

const companyFieldsSchema = z.object({ name: nameSchema, taxId: taxIdSchema });

export const createCompanySchema = companyFieldsSchema.extend({ id: idSchema });
export const updateCompanySchema = companyFieldsSchema.partial().extend(editFields);

const storeFieldsSchema = z.object({
  name: nameSchema,
  timezone: timezoneSchema,
  taxId: taxIdSchema.nullish(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  radiusM: z.int().positive().max(MAX_RADIUS_M).nullish(),
  closedDates: z
    .array(dateSchema)
    .max(MAX_CLOSED_DATE_COUNT)
    .transform((dates) => [...new Set(dates)].sort())
    .optional(),
});

// A number, null and undefined each have their own typeof.
const hasPairedCoordinates = ({ lat, lng }) => typeof lat === typeof lng;
const coordinatesIssue = describeIssue('invalid_coordinates', 'lat and lng must be set or cleared together', ['lng']);

export const createStoreSchema = storeFieldsSchema
  .extend({ id: idSchema, companyId: idSchema, copyFromStoreId: idSchema.nullish() })
  .refine(hasPairedCoordinates, coordinatesIssue);

/** A missing field keeps its stored value, and null clears it. */
export const updateStoreSchema = storeFieldsSchema
  .partial()
  .extend(editFields)
  .refine(hasPairedCoordinates, coordinatesIssue);
