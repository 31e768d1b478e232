import { z } from 'zod';
import { allowNull, dateSchema, describeIssue, editFields, idSchema, nameSchema } from '../validation/index.js';

export const DOCUMENT_KINDS = ['pest_control', 'water_tank', 'licence', 'other'];

const documentFields = {
  kind: z.enum(DOCUMENT_KINDS),
  name: nameSchema,
  expiryDate: allowNull(dateSchema),
};

export const createDocumentSchema = z.object({ ...documentFields, fileKey: idSchema, id: idSchema, storeId: idSchema });
export const editDocumentSchema = z.object({ ...documentFields, fileKey: idSchema, ...editFields });

/** The form takes a missing expiry date only as an explicit choice, because such a document gets no reminder. */
export const documentFormSchema = z
  .object({
    ...documentFields,
    hasNoExpiry: z.boolean(),
    file: z
      .object({ fileKey: idSchema, mimeType: z.string() })
      .nullable()
      .refine(Boolean, describeIssue('document_file_required', 'is required')),
  })
  .refine(
    ({ hasNoExpiry, expiryDate }) => hasNoExpiry || expiryDate,
    describeIssue('required', 'is required', ['expiryDate']),
  )
  .transform(({ hasNoExpiry, ...fields }) => ({ ...fields, expiryDate: hasNoExpiry ? null : fields.expiryDate }));
