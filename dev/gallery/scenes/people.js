import { addMilliseconds, HOUR_MS } from '@prumo/domain/time';
import { signInOnPage, waitForText } from '../../../tests/support/preview.js';
import { createInvite } from '../../../tests/support/members.js';
import { createTeam } from '../../../tests/support/team.js';
import {
  createCodeMember,
  createCompany,
  createStore,
  DEMO_PASSWORD,
  signUpUnconfirmedUser,
  signUpUser,
} from '../../demo/accounts.js';
import { ALL_DATASETS, LONG_EMAIL } from '../datasets.js';
import {
  buildScenes,
  chainSteps,
  createFillStep,
  createNewUserStep,
  openHome,
  openMoreTab,
  switchToPortuguese,
} from '../steps.js';

const enterPin = chainSteps(...'1234');
const openMembers = chainSteps(openMoreTab, 'Members');
const openCookActions = chainSteps(openMembers, createFillStep({ 'Search by name or e-mail': 'Rita' }), /^Rita/);
const openSettings = chainSteps('More', 'Settings');

const createOwnStore = async (owner) => createStore(owner, await createCompany(owner));

async function signInUnconfirmed(page, { server }) {
  const owner = await signUpUnconfirmedUser(server.apiUrl);
  await createOwnStore(owner);
  await signInOnPage(page, owner.user.email);
}

async function signInAsCook(page, { server }) {
  const owner = await signUpUser(server.apiUrl);
  const { code } = await createCodeMember(owner, [await createOwnStore(owner)]);
  await chainSteps('Sign in with a code', createFillStep({ 'Sign-in code': code }), 'Sign in')(page);
  await waitForText(page, 'Create PIN');
}

async function signInWithOfflineStore(page, { server }) {
  // The page takes the server's time while it loads.
  await waitForText(page, 'Sign in');
  const now = server.clock.now();
  server.clock.setTime(addMilliseconds(now, -5 * HOUR_MS));
  const { manager } = await createTeam(server);
  server.clock.setTime(now);
  await signInOnPage(page, manager.user.email);
  await waitForText(page, /^No staff phone/);
}

async function createDeletedCompany(owner) {
  await owner.delete(`/companies/${(await createCompany(owner)).id}`, { password: DEMO_PASSWORD });
}

/** Signs in as a person with two companies, one of which then ends this device's access. */
async function signInAndLoseCompany(page, { server }) {
  const [owner, person] = [await signUpUser(server.apiUrl), await signUpUser(server.apiUrl)];
  const store = await createOwnStore(owner);
  await createCompany(person);
  await person.post('/invites/accept', await createInvite(owner, [store]));
  await signInOnPage(page, person.user.email);
  await waitForText(page, 'Centro');
  for (const { id } of (await owner.get(`/devices?store=${store.id}`)).items) {
    await owner.delete(`/devices/${id}?company=${store.companyId}`);
  }
  await waitForText(page, 'Choose a store');
}

export default [
  ...buildScenes(
    { dataset: 'empty' },
    {
      'sign-in-code': ['Sign in with a code'],
      'sign-in-scanner': ['Sign in with a code', 'Scan QR code'],
      'cook-unlock': [signInAsCook, enterPin, enterPin, 'More', 'Switch account', 'Lock', /^José/, 'I forgot my PIN'],
      'cook-add-email': [signInAsCook, enterPin, enterPin, openSettings, 'Add e-mail', enterPin],
      'unconfirmed-home': [signInUnconfirmed, (page) => waitForText(page, 'Confirm your e-mail')],
      'confirm-email': [signInUnconfirmed, 'Confirm your e-mail'],
      'invite-not-sent': [
        signInUnconfirmed,
        'More',
        'Members',
        'Invite member',
        createFillStep({ 'E-mail': LONG_EMAIL }),
        'Send invite',
      ],
      'store-offline': [signInWithOfflineStore],
      'restore-company': [createNewUserStep(createDeletedCompany)],
      'sign-in-again': [signInAndLoseCompany, /^Sign in again/],
    },
  ),
  ...buildScenes(
    { dataset: 'empty', login: 'staff' },
    { 'change-name': [openSettings, 'Change name'], 'change-email': [openSettings, 'Change e-mail'] },
  ),
  ...buildScenes({ dataset: ALL_DATASETS, login: 'owner' }, { 'sign-in-sheet': [openMembers, 'Sign-in codes'] }),
  ...buildScenes(
    { dataset: 'long', login: 'owner' },
    {
      'add-member': [openMembers, 'Add without e-mail'],
      'cook-actions': [openCookActions],
      'edit-cook': [openCookActions, 'Change role or stores'],
      'member-code': [openCookActions, 'New sign-in code'],
      'restore-member': [
        openMembers,
        createFillStep({ 'Search by name or e-mail': 'Tiago Ramos' }),
        switchToPortuguese,
        /^Tiago/,
      ],
      devices: [openMoreTab, 'Phones'],
      'end-access-confirmation': [openMoreTab, 'Phones', switchToPortuguese, /^Encerrar acesso de moto e22/],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'auditor' },
    {
      'auditor-home': [openHome],
      'auditor-labels': [openHome, 'Labels'],
      'auditor-more': [openMoreTab],
      'auditor-history': [openMoreTab, 'History', 'Person'],
    },
  ),
  ...buildScenes({ dataset: 'long', login: 'accountant' }, { 'accountant-home': [openHome] }),
];
