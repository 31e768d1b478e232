import { equipmentOperations } from './equipmentThunks';
import runLocationCapture from './locationSaga';
import locationReducer from './locationSlice';
import { routineOperations, scheduleOperations, templateOperations } from './planningThunks';
import { buildReferencePhotoOperation } from './referencePhotoOperations';
import runReferencePhotoDownloads from './referencePhotoSaga';
import { runActionOperations } from './runActions';
import { buildAnswerOperation, buildCreateRunOperation, buildFinishOperation } from './runOperations';

export default {
  operations: [
    ...templateOperations.operations,
    buildReferencePhotoOperation,
    ...equipmentOperations.operations,
    ...routineOperations.operations,
    ...scheduleOperations.operations,
    ...runActionOperations,
    buildCreateRunOperation,
    buildAnswerOperation,
    buildFinishOperation,
  ],
  startRecordTypes: ['template', 'equipment', 'schedule', 'run', 'excludedRun', 'answer', 'extraAnswerNotice'],
  reducers: { location: locationReducer },
  sagas: [runLocationCapture, runReferencePhotoDownloads],
};
