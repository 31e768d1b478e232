import { addMember, createCompany, createStore, signInAgain, signUpUser } from '../../dev/demo/accounts.js';

/** Monday 2026-03-02, 07:00 in São Paulo. */
export const TEST_START_TIME = '2026-03-02T10:00:00.000Z';

/** Creates a company with two stores. `manager` and `staff` belong to `store` only. People are API clients. */
export async function createTeam({ apiUrl }) {
  const owner = await signUpUser(apiUrl);
  const company = await createCompany(owner);
  const store = await createStore(owner, company, { name: 'Centro' });
  const otherStore = await createStore(owner, company, { name: 'Manaus', timezone: 'America/Manaus' });
  const manager = await addMember(owner, 'manager', [store], { name: 'Marcos Lima' });
  const staff = await addMember(owner, 'staff', [store], { name: 'Ana Souza' });
  return { company, store, otherStore, owner, manager, staff };
}

/** Returns `team` with new sessions, for a test that moves the clock past their expiry. */
export async function renewTeamSessions(team) {
  const [owner, manager, staff] = await Promise.all(
    [team.owner, team.manager, team.staff].map((person) => signInAgain(person)),
  );
  return { ...team, owner, manager, staff };
}
