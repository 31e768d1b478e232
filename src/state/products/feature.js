import { overrideOperations, productOperations } from './operations';

export default { operations: [...productOperations.operations, overrideOperations.saveOperation] };
