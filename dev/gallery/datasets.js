import { readFile } from 'node:fs/promises';
import { createInvite } from '../../tests/support/members.js';
import { addMember, createCompany, createStore, signUpUser } from '../demo/accounts.js';
import { DEMO_LOGINS, loadDemoData } from '../demo/index.js';

export const LONG_EMAIL = 'beatriz.albuquerque.vasconcelos@grupotemperogastronomia.example';

/** One store with an owner, a manager and a staff member, and no records. */
async function loadEmptyCompany({ apiUrl }) {
  const owner = await signUpUser(apiUrl, DEMO_LOGINS.owner);
  const company = await createCompany(owner);
  const stores = [await createStore(owner, company)];
  const manager = await addMember(owner, 'manager', stores, DEMO_LOGINS.manager);
  await addMember(owner, 'staff', stores, DEMO_LOGINS.staff);
  return { company, owner, manager, stores };
}

/** The demo data with long names and large amounts. Each name still starts with its demo value. */
async function loadLongNames(server) {
  const team = await loadDemoData(server);
  await createInvite(team.owner, team.stores, { email: LONG_EMAIL });
  await server.runJobs();
  await server.pool.query(await readFile(new URL('longNames.sql', import.meta.url), 'utf8'));
  return team;
}

export const LOADERS_BY_DATASET = { empty: loadEmptyCompany, long: loadLongNames };
export const ALL_DATASETS = Object.keys(LOADERS_BY_DATASET);
