import { buildSaveLocaleOperation } from './thunks';

export default { operations: [buildSaveLocaleOperation], startRecordTypes: ['profile', 'setting'] };
