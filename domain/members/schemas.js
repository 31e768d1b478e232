import { z } from 'zod';
import { MEMBER_ROLES } from '../access/index.js';
import { oneTimeCodeSchema } from '../accounts/index.js';
import { allowNull, describeIssue, emailSchema, idSchema, nameSchema, storeIdsSchema } from '../validation/index.js';
import { hasRequiredStores } from './rules.js';

/** The most sign-in codes in one request, and so on one shared sheet. */
export const MAX_SIGN_IN_CODE_COUNT = 200;

const STORE_REQUIRED_ISSUE = describeIssue('store_required', 'must not be empty unless role is owner', ['storeIds']);

const accessSchema = z.object({ role: z.enum(MEMBER_ROLES), storeIds: storeIdsSchema });

export const removeMemberSchema = z.object({ reassignToUserId: allowNull(idSchema) });

/** `storeIds` are those in the caller's scope. They can be empty for a member who has a store outside it. */
export const updateMemberSchema = accessSchema.extend(removeMemberSchema.shape);

export const memberAccessSchema = updateMemberSchema.refine(hasRequiredStores, STORE_REQUIRED_ISSUE);

export const createInviteSchema = accessSchema
  .extend({ id: idSchema.optional(), companyId: idSchema, email: emailSchema })
  .refine(hasRequiredStores, STORE_REQUIRED_ISSUE);

export const acceptInviteSchema = z.object({ code: oneTimeCodeSchema });

/** A staff member without an e-mail address. */
export const createMemberSchema = z
  .object({ id: idSchema, companyId: idSchema, name: nameSchema, storeIds: storeIdsSchema })
  .refine(hasRequiredStores, STORE_REQUIRED_ISSUE);

export const issueSignInCodesSchema = z.object({
  companyId: idSchema,
  memberIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_SIGN_IN_CODE_COUNT)
    .transform((memberIds) => [...new Set(memberIds)]),
});
