// What each feature adds to a session. All keys are optional:
//   operations        The results of `defineOperation` for its writes.
//   startRecordTypes  The record types that the Tasks and Today tabs need. The others are read after the start.
//   reducers          Extra Redux slices by name.
//   sagas             Each is started with the session's `services`.
import checklists from './checklists/feature';
import correctiveActions from './correctiveActions/feature';
import documents from './documents/feature';
import finance from './finance/feature';
import inventory from './inventory/feature';
import invoices from './invoices/feature';
import labels from './labels/feature';
import monitoring from './monitoring/feature';
import notifications from './notifications/feature';
import products from './products/feature';
import profile from './profile/feature';
import stores from './stores/feature';
import waste from './waste/feature';

const FEATURES = [
  profile,
  stores,
  checklists,
  monitoring,
  correctiveActions,
  documents,
  products,
  labels,
  waste,
  inventory,
  finance,
  invoices,
  notifications,
];

export const featureReducers = Object.assign({}, ...FEATURES.map((feature) => feature.reducers));
export const featureSagas = FEATURES.flatMap((feature) => feature.sagas ?? []);
export const startRecordTypes = FEATURES.flatMap((feature) => feature.startRecordTypes ?? []);
export const definitionsByType = new Map(
  FEATURES.flatMap((feature) => feature.operations ?? []).map(({ definition }) => [definition.type, definition]),
);
