import auth from './auth.json';
import common from './common.json';
import correctiveActions from './correctiveActions.json';
import documents from './documents.json';
import equipment from './equipment.json';
import finance from './finance.json';
import imports from './imports.json';
import inventory from './inventory.json';
import invoices from './invoices.json';
import labels from './labels.json';
import monitoring from './monitoring.json';
import notifications from './notifications.json';
import planning from './planning.json';
import products from './products.json';
import run from './run.json';
import settings from './settings.json';
import stores from './stores.json';
import waste from './waste.json';

export default [
  common,
  auth,
  stores,
  planning,
  equipment,
  products,
  run,
  monitoring,
  correctiveActions,
  documents,
  labels,
  waste,
  inventory,
  finance,
  invoices,
  imports,
  notifications,
  settings,
];
