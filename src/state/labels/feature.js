import { savedBatchOperations } from './draftThunks';
import {
  buildLabelOperation,
  buildOutcomeOperation,
  buildPrintedOperation,
  buildUndoOperation,
} from './labelOperations';
import { buildLabelLocaleOperation, printerOperations } from './printerThunks';
import labelsReducer from './slice';

export default {
  operations: [
    ...printerOperations.operations,
    ...savedBatchOperations.operations,
    buildLabelLocaleOperation,
    buildLabelOperation,
    buildPrintedOperation,
    buildOutcomeOperation,
    buildUndoOperation,
  ],
  reducers: { labels: labelsReducer },
};
