import runDownloadCleanup from './cleanupSaga';
import { buildFileUploadOperation, documentOperations } from './operations';

export default {
  operations: [buildFileUploadOperation, ...documentOperations.operations],
  startRecordTypes: ['document'],
  sagas: [runDownloadCleanup],
};
