import { z } from 'zod';
import {
  allowNull,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  taxIdSchema,
  timezoneSchema,
} from '../validation/index.js';

export const createCompanySchema = z.object({ id: idSchema, name: nameSchema, taxId: taxIdSchema });

export const createStoreSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  name: nameSchema,
  timezone: timezoneSchema,
  taxId: allowNull(taxIdSchema),
  lat: allowNull(latitudeSchema),
  lng: allowNull(longitudeSchema),
  radiusM: allowNull(z.int().positive().max(100_000)),
});
