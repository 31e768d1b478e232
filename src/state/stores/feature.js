import { companyOperations, storeOperations } from './thunks';

export default {
  operations: [companyOperations.saveOperation, storeOperations.saveOperation],
  startRecordTypes: ['store'],
};
