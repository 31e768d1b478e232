import { runDraftCommits } from './countDrafts';
import { buildAddLinesOperation, buildReopenOperation, buildSubmitOperation } from './countOperations';
import { buildCancelOrderOperation, buildOrderOperation, buildSaveLineOperation } from './shoppingLists';
import { buildSavePriceOperation, supplierOperations } from './suppliers';

export default {
  operations: [
    buildAddLinesOperation,
    buildSubmitOperation,
    buildReopenOperation,
    buildSaveLineOperation,
    buildOrderOperation,
    buildCancelOrderOperation,
    ...supplierOperations.operations,
    buildSavePriceOperation,
  ],
  sagas: [runDraftCommits],
};
