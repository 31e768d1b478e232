import notificationsReducer from './slice';
import { buildMarkReadOperation } from './thunks';

export default { operations: [buildMarkReadOperation], reducers: { notifications: notificationsReducer } };
