import { entryOperations } from './thunks';

export default { operations: entryOperations.operations };
