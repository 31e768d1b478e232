import { buildConfirmOperation, buildConvertOperation, buildDeleteOperation, buildMoveOperation } from './operations';

export default { operations: [buildConfirmOperation, buildConvertOperation, buildMoveOperation, buildDeleteOperation] };
