import { equipmentOperations } from './equipmentThunks';
import runLocationCapture from './locationSaga';
import locationReducer from './locationSlice';
import { scheduleOperations, templateOperations } from './planningThunks';
import { buildReferencePhotoOperation } from './referencePhotoOperations';
import runReferencePhotoDownloads from './referencePhotoSaga';
import { buildAnswerOperation, buildCreateRunOperation, buildFinishOperation } from './runOperations';

export default {
  operations: [
    ...templateOperations.operations,
    buildReferencePhotoOperation,
    ...equipmentOperations.operations,
    ...scheduleOperations.operations,
    buildCreateRunOperation,
    buildAnswerOperation,
    buildFinishOperation,
  ],
  startRecordTypes: ['template', 'equipment', 'schedule', 'run', 'excludedRun', 'answer'],
  reducers: { location: locationReducer },
  sagas: [runLocationCapture, runReferencePhotoDownloads],
};
