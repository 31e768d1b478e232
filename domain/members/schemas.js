import { z } from 'zod';
import { MEMBER_ROLES } from '../access/index.js';
import { oneTimeCodeSchema } from '../accounts/index.js';
import { allowNull, describeIssue, emailSchema, idSchema, storeIdsSchema } from '../validation/index.js';

const accessSchema = z.object({ role: z.enum(MEMBER_ROLES), storeIds: storeIdsSchema });

export const removeMemberSchema = z.object({ reassignToUserId: allowNull(idSchema) });

export const updateMemberSchema = accessSchema.extend(removeMemberSchema.shape);

export const createInviteSchema = accessSchema
  .extend({ id: idSchema.optional(), companyId: idSchema, email: emailSchema })
  .refine(
    ({ role, storeIds }) => role === 'owner' || storeIds.length > 0,
    describeIssue('store_required', 'must not be empty unless role is owner', ['storeIds']),
  );

export const acceptInviteSchema = z.object({ code: oneTimeCodeSchema });
