import pollNotifications from './saga';
import notificationsReducer from './slice';

export default { reducers: { notifications: notificationsReducer }, sagas: [pollNotifications] };
