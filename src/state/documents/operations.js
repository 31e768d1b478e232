import defineOperation from '../queue/defineOperation';
import defineRecordOperations from '../queue/defineRecordOperations';

export const documentOperations = defineRecordOperations({
  recordType: 'document',
  collectionPath: '/documents',
  labelKey: 'uploads.document',
  describeFields: ({ id, name, kind, fileKey, expiryDate }, { t, formatters, getRecord }) => ({
    [t('common.name')]: name,
    [t('documents.kind')]: t(`documents.kinds.${kind}`),
    [t('documents.file')]: t(
      fileKey === getRecord('document', id).fileKey ? 'documents.currentFile' : 'documents.chosenFile',
    ),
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
