import { buildResolveAlertOperation } from './alertThunks';

export default { operations: [buildResolveAlertOperation], startRecordTypes: ['alert'] };
