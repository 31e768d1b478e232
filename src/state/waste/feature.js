import { buildCreateWasteOperation, buildDeleteWasteOperation } from './thunks';

export default { operations: [buildCreateWasteOperation, buildDeleteWasteOperation] };
