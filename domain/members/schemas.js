import { z } from 'zod';
import { ALL_ROLES } from '../access/index.js';
import { oneTimeCodeSchema } from '../accounts/index.js';
import { emailSchema, idSchema, storeIdsSchema } from '../validation/index.js';

export const createInviteSchema = z.object({
  companyId: idSchema,
  email: emailSchema,
  role: z.enum(ALL_ROLES),
  storeIds: storeIdsSchema,
});

export const acceptInviteSchema = z.object({ code: oneTimeCodeSchema });
