import runLocationCapture from './locationSaga';
import locationReducer from './locationSlice';
import { scheduleOperations, templateOperations } from './planningThunks';
import { buildAnswerOperation, buildCreateRunOperation, buildFinishOperation } from './runOperations';

export default {
  operations: [
    ...templateOperations.operations,
    ...scheduleOperations.operations,
    buildCreateRunOperation,
    buildAnswerOperation,
    buildFinishOperation,
  ],
  startRecordTypes: ['template', 'schedule', 'run', 'excludedRun', 'answer'],
  reducers: { location: locationReducer },
  sagas: [runLocationCapture],
};
