import { formatUnsentCounts } from '@prumo/domain/accounts';
import { selectUnsentCount } from '../queue/selectors';
import { selectActiveStore } from '../scope/selectors';

/** Builds the query parameters with which `GET /sync` tells the user's managers about this device. */
export default function buildDeviceReport(state, { adapters, deviceId, getSignedOutUnsentCounts }) {
  return {
    deviceId,
    deviceModel: adapters.system.getDeviceModel(),
    appVersion: adapters.config.appVersion,
    activeStore: selectActiveStore(state)?.id,
    unsentCount: selectUnsentCount(state),
    signedOutUnsent: formatUnsentCounts(getSignedOutUnsentCounts()),
  };
}
