// What each feature adds to a session. All keys are optional:
//   reducers                          Extra Redux slices by name.
//   sagas                             Each is started with the session's `services`.
//   uploaders                         Senders of queue items by `kind`.
//   listOfflineSources(store, now)    The lists to download ahead of use.
import checklists from './checklists/feature';
import finance from './finance/feature';
import inventory from './inventory/feature';
import invoices from './invoices/feature';
import labels from './labels/feature';
import notifications from './notifications/feature';
import { sendQueuedRequest } from './queue/saga';

const FEATURES = [checklists, labels, inventory, finance, invoices, notifications];

export const featureReducers = Object.assign({}, ...FEATURES.map((feature) => feature.reducers));
export const featureSagas = FEATURES.flatMap((feature) => feature.sagas ?? []);
export const uploaders = Object.assign({ request: sendQueuedRequest }, ...FEATURES.map((feature) => feature.uploaders));

export function listOfflineSources(store, now) {
  return FEATURES.flatMap((feature) => feature.listOfflineSources?.(store, now) ?? []);
}
