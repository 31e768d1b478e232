import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { DEFAULT_POSITION } from '../fakes/location.js';
import { addMember, createCompany, createStore, signUpUser } from './accounts.js';
import { loadDemoChecklists } from './checklistHistory.js';
import { loadDemoActions } from './correctiveActions.js';
import { loadDemoDocuments } from './documents.js';
import { loadDemoFinance } from './finance.js';
import { loadDemoImport } from './imports.js';
import { loadDemoInventory } from './inventory.js';
import { loadDemoInvoices } from './invoices.js';
import { loadDemoLabels } from './labels.js';
import { loadDemoPeople } from './people.js';

const HISTORY_DAY_COUNT = 14;

export const DEMO_LOGINS = {
  owner: { name: 'Olívia Prado', email: 'owner@prumo.example' },
  manager: { name: 'Marcos Lima', email: 'manager@prumo.example' },
  staff: { name: 'Ana Souza', email: 'staff@prumo.example' },
  pinheirosStaff: { name: 'Bruno Tavares', email: 'pinheiros@prumo.example' },
  manausStaff: { name: 'Iara Nogueira', email: 'manaus@prumo.example' },
  auditor: { name: 'Teresa Campos', email: 'auditor@prumo.example' },
  accountant: { name: 'Sérgio Matos', email: 'accountant@prumo.example' },
};

async function createDemoTeam(apiUrl) {
  const owner = await signUpUser(apiUrl, DEMO_LOGINS.owner);
  const company = await createCompany(owner);
  const position = { lat: DEFAULT_POSITION.lat + 0.0001, lng: DEFAULT_POSITION.lng, radiusM: 150 };
  const centro = await createStore(owner, company, { name: 'Centro', taxId: company.taxId, ...position });
  const pinheiros = await createStore(owner, company, { name: 'Pinheiros', taxId: '11222333000262' });
  const manaus = await createStore(owner, company, { name: 'Manaus', timezone: 'America/Manaus' });

  return {
    company,
    owner,
    stores: [centro, pinheiros, manaus],
    manager: await addMember(owner, 'manager', [centro, pinheiros], DEMO_LOGINS.manager),
    auditor: await addMember(owner, 'auditor', [centro, pinheiros, manaus], DEMO_LOGINS.auditor),
    accountant: await addMember(owner, 'accountant', [centro, pinheiros, manaus], DEMO_LOGINS.accountant),
    staffByStoreId: {
      [centro.id]: await addMember(owner, 'staff', [centro], DEMO_LOGINS.staff),
      [pinheiros.id]: await addMember(owner, 'staff', [pinheiros], DEMO_LOGINS.pinheirosStaff),
      [manaus.id]: await addMember(owner, 'staff', [manaus], DEMO_LOGINS.manausStaff),
    },
  };
}

/** Fills an empty database through the API. Loaders move the server's fake `clock` between `startedAt` and `now`. */
export async function loadDemoData({ apiUrl, clock }) {
  const now = clock.now().toISOString();
  const loadStartedMs = Date.now();
  const startedAt = addMilliseconds(now, -HISTORY_DAY_COUNT * DAY_MS);
  clock.setTime(startedAt);
  const demo = { ...(await createDemoTeam(apiUrl)), clock, startedAt, now };

  for (const loadFeatureData of [
    loadDemoChecklists,
    loadDemoActions,
    loadDemoDocuments,
    loadDemoInventory,
    loadDemoLabels,
    loadDemoFinance,
    loadDemoInvoices,
    loadDemoPeople,
    loadDemoImport,
  ]) {
    clock.setTime(startedAt);
    await loadFeatureData(demo);
  }

  clock.setTime(addMilliseconds(now, Date.now() - loadStartedMs));
  return demo;
}
