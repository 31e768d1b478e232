import defineOperation from '../queue/defineOperation';
import defineRecordOperations from '../queue/defineRecordOperations';

export const documentOperations = defineRecordOperations({
  recordType: 'document',
  collectionPath: '/documents',
  labelKey: 'uploads.document',
  describeFields: ({ name, kind, expiryDate }, { t, formatters }) => ({
    [t('common.name')]: name,
    [t('documents.kind')]: t(`documents.kinds.${kind}`),
    [t('documents.expiryDate')]: expiryDate ? formatters.formatDate(expiryDate) : t('documents.noExpiry'),
  }),
});

/** The payload is `{id, storeId, documentId, name}`, where `id` is the file's key. The queue treats it as a photo. */
export const buildFileUploadOperation = defineOperation({
  type: 'documentFile/upload',
  describeOperation: ({ storeId, documentId, name }) => ({
    labelKey: 'uploads.document',
    name,
    storeId,
    groupId: documentId,
  }),
  listPhotoKeys: ({ id }) => [id],
  isAppliedWhenFailed: () => true,
  applyOperation() {},
  buildRequests: ({ payload: { id, storeId } }) => [
    { path: `/document-files?store=${storeId}&id=${id}`, photoKey: id },
  ],
});
