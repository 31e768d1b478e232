import { HOUR_MS } from '@prumo/domain/time';
import { shallowEqual } from 'react-redux';
import { selectSyncCount } from '../connection/slice';
import { selectAccountInputs } from './selectors';

/** Calls `onChange` now, and whenever a field of `selectFields(state)` changes. Returns the unsubscribe function. */
function subscribeToFields(reduxStore, selectFields, onChange) {
  let previousFields = null;
  function checkFields() {
    const fields = selectFields(reduxStore.getState());
    if (shallowEqual(fields, previousFields)) return;
    previousFields = fields;
    onChange();
  }
  checkFields();
  return reduxStore.subscribe(checkFields);
}

/** Calls `onChange` now, and whenever an input of the device's notifications changes. Returns the unsubscribe function. */
export default function subscribeToInputs({ correctedClock, i18n, sessions }, deviceStore, onChange) {
  const selectDeviceFields = ({ accounts, clockOffsetMs }) => ({ accounts, clockOffsetMs, language: i18n.language });
  // syncCount and hourIndex advance the window of pending reminders while the device is offline and no record changes.
  const selectSessionFields = (state) => ({
    ...selectAccountInputs(state),
    syncCount: selectSyncCount(state),
    hourIndex: Math.floor(correctedClock.now().getTime() / HOUR_MS),
  });

  let sessionUnsubscribers = [];
  const unsubscribeFromSessions = () => sessionUnsubscribers.forEach((unsubscribe) => unsubscribe());
  const unsubscribeFromDevice = subscribeToFields(deviceStore, selectDeviceFields, () => {
    unsubscribeFromSessions();
    sessionUnsubscribers = [...sessions.values()].map(({ reduxStore }) =>
      subscribeToFields(reduxStore, selectSessionFields, onChange),
    );
    onChange();
  });

  return () => {
    unsubscribeFromDevice();
    unsubscribeFromSessions();
  };
}
