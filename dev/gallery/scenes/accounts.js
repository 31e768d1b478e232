import { MAX_PIN_FAILURE_COUNT } from '@prumo/domain/accounts';
import { signInOnPage, waitForText } from '../../../tests/support/preview.js';
import { DEMO_PASSWORD, signUpUser } from '../../demo/accounts.js';
import { DEMO_LOGINS } from '../../demo/index.js';
import { ALL_DATASETS, LONG_EMAIL } from '../datasets.js';
import {
  buildScenes,
  chainSteps,
  createFillStep,
  goOffline,
  openHome,
  openMoreTab,
  restartApp,
  switchToPortuguese,
} from '../steps.js';

const waitForSignIn = (page) => waitForText(page, 'Sign in');
const enterPassword = createFillStep({ Password: DEMO_PASSWORD });
const enterPin = chainSteps(...'1234');
const enterWrongPin = chainSteps(...'0000');
const openSettings = chainSteps(openMoreTab, 'Settings');
const openPinSetup = chainSteps(openMoreTab, 'Switch account', 'Add account');
const addAccount = chainSteps(openPinSetup, enterPin, enterPin);
const signInAsStaff = (page) => signInOnPage(page, DEMO_LOGINS.staff.email);
const openSharedSwitcher = chainSteps(addAccount, signInAsStaff, enterPin, enterPin, 'Switch account');
const openUnlock = chainSteps(openSharedSwitcher, /^Olívia/);
const openAccountDeletion = chainSteps(openSettings, 'Delete my account and data');
const denyNotifications = (page) => page.evaluate(() => window.adapters.pushGateway.setPermission('blocked'));
const denyExactAlarms = (page) => page.evaluate(() => window.adapters.exactAlarms.setAllowed(false));
const skewClock = (page) => page.evaluate(() => window.adapters.clock.setTime('2026-03-19T12:00:00Z'));

/** Queues an edit of a store that the server rejects as stale, then an edit of the company while offline. */
const queueUnsentItems = chainSteps(
  openMoreTab,
  'Stores',
  /^Manaus/,
  (page, { team }) => team.owner.put(`/stores/${team.stores[2].id}`, { closedDates: [] }),
  'Save',
  (page) => waitForText(page, 'Failed to send'),
  goOffline,
  'Company details',
  'Save',
  'Back',
);

function createFailEditsStep(status, code) {
  return (page) =>
    page.evaluate(
      ({ status, code }) => {
        const headers = { 'X-Server-Time': window.adapters.clock.now().toISOString() };
        const buildResponse = () => Response.json({ error: { code } }, { status, headers });
        window.adapters.http.setInterceptor(async (url, init, sendRequest) =>
          init.method === 'PUT' ? buildResponse() : sendRequest(),
        );
      },
      { status, code },
    );
}

const forbidEdits = createFailEditsStep(403, 'forbidden');
const deferEdits = createFailEditsStep(503, 'awaiting_resend');

const queueRejectedItems = chainSteps(
  ...[openMoreTab, forbidEdits, 'Stores', /^Manaus/, 'Save', /^Centro/, 'Save', 'Back'],
  (page) => waitForText(page, '2 failed to send'),
);

/** Offline, the owner undoes a cook's unsent discard and then signs the cook out. */
const queueItemOfSignedOutColleague = chainSteps(
  ...[addAccount, signInAsStaff, enterPin, enterPin, 'More', 'Discards without a label', goOffline],
  ...['Record a discard', 'Product', /^Molho de tomate/, 'Leftover', 'Save', 'Back', 'Switch account', /^Olívia/],
  ...[enterPin, 'More', 'Discards without a label', /^Undo: Molho de tomate/, 'Undo', 'Back'],
  ...['Switch account', /^Ana/, 'Remove from this phone', 'Remove', 'Back'],
);

/** Restarts the app with adapters that `breakAdapters`, which runs in the page, has changed. */
function createBrokenStartStep(breakAdapters) {
  return async (page) => {
    await page.addInitScript(`Object.defineProperty(window, 'adapters', { set: ${breakAdapters} })`);
    await page.reload();
    await page.waitForFunction(() => window.setLanguage);
  };
}

function failSyncRequests(page) {
  return page.evaluate(() =>
    window.adapters.http.setInterceptor((url, init, sendRequest) =>
      url.includes('/sync') ? Promise.reject(new TypeError('Network request failed')) : sendRequest(),
    ),
  );
}

/** Signs in as a new user, deletes their session on the server and restarts the app. */
async function expireSession(page, { server }) {
  const { user } = await signUpUser(server.apiUrl);
  await signInOnPage(page, user.email);
  await waitForText(page, 'Welcome to Prumo');
  await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [user.id]);
  await restartApp(page);
}

// The settings screen throws when it converts this value to text.
const breakAppVersion = (page) => page.evaluate(() => (window.adapters.config.appVersion = Object.create(null)));

export default [
  ...buildScenes(
    { dataset: 'empty' },
    {
      'sign-in': [waitForSignIn],
      'sign-in-offline': [
        createFillStep({ 'E-mail': LONG_EMAIL, Password: DEMO_PASSWORD }),
        goOffline,
        switchToPortuguese,
        'Entrar',
      ],
      'sign-in-expired': [expireSession, waitForSignIn],
      'sign-up': ['Create account'],
      'sign-up-errors': [
        'Create account',
        createFillStep({ Name: ' ', 'E-mail': 'ana', Password: '1' }),
        switchToPortuguese,
        'Criar conta',
      ],
      privacy: ['Create account', 'How Prumo uses your data'],
      'forgot-password': ['I forgot my password'],
      'reset-password': [createFillStep({ 'E-mail': LONG_EMAIL }), 'I forgot my password', 'Send code'],
      'missing-api-url': [createBrokenStartStep((adapters) => (adapters.config.apiUrl = null))],
      'storage-failure': [createBrokenStartStep((adapters) => (adapters.preferenceStorage.getItem = null))],
      'first-load-failure': [waitForSignIn, failSyncRequests, signInAsStaff],
    },
  ),
  ...buildScenes(
    { dataset: 'empty', login: 'owner' },
    {
      crash: [openMoreTab, breakAppVersion, 'Settings'],
      language: [openSettings, 'Language'],
      theme: [openSettings, 'Theme'],
      'change-password': [openSettings, 'Change password'],
      'discard-confirmation': [
        openSettings,
        'Change password',
        createFillStep({ 'New password': '1' }),
        switchToPortuguese,
        'Voltar',
      ],
      'notification-preferences': [openSettings, 'Notifications'],
      'notifications-denied': [openMoreTab, denyNotifications, 'Notifications'],
      'exact-alarms-denied': [openMoreTab, denyExactAlarms, 'Notifications'],
      'repeat-pin': [openPinSetup, enterPin],
      'sign-in-second-account': [addAccount],
    },
  ),
  ...buildScenes({ dataset: 'empty', login: 'staff' }, { 'more-staff': ['More'], 'unsent-items': ['Unsent items'] }),
  ...buildScenes(
    { dataset: ALL_DATASETS, login: 'owner' },
    {
      more: [openMoreTab],
      inbox: [openHome, /^Notifications/],
      settings: [openSettings],
      'account-switcher': [openMoreTab, 'Switch account'],
      'add-account': [openPinSetup],
      lock: [openSharedSwitcher, 'Lock'],
      unlock: [openUnlock, enterWrongPin],
      'delete-account-sole-owner': [openAccountDeletion],
      'delete-company': [openAccountDeletion, 'Delete company'],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner' },
    {
      'required-pin': [addAccount, signInAsStaff],
      'account-switcher-shared': [openSharedSwitcher],
      'unlock-blocked': [openUnlock, ...Array(MAX_PIN_FAILURE_COUNT).fill(enterWrongPin)],
      'remove-account-confirmation': [openUnlock, switchToPortuguese, 'Remover deste celular'],
      'current-pin': [openSettings, 'Create PIN', enterPin, enterPin, 'Change PIN'],
      'change-pin': [openSettings, 'Create PIN', enterPin, enterPin, 'Change PIN', enterPin],
      'delete-company-confirmation': [
        openAccountDeletion,
        'Delete company',
        enterPassword,
        switchToPortuguese,
        'Excluir empresa e dados',
      ],
      'sync-banners': [skewClock, queueUnsentItems],
      'unsent-items': [queueUnsentItems, 'Unsent items'],
      'sign-out-confirmation': [queueUnsentItems, 'Settings', switchToPortuguese, 'Sair'],
      'discard-item-confirmation': [queueUnsentItems, 'Unsent items', switchToPortuguese, 'Descartar'],
      'unsent-resend-all': [queueRejectedItems, 'Unsent items'],
      'unsent-awaiting-resend': [openMoreTab, deferEdits, 'Stores', /^Manaus/, 'Save', 'Back', 'Unsent items'],
      'unsent-awaiting-colleague': [queueItemOfSignedOutColleague, 'Unsent items'],
      'sign-in-unsent': [queueUnsentItems, 'Settings', 'Sign out', 'Sign out anyway'],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner', isScrolled: true },
    {
      'settings-end': [openSettings],
      'inbox-read-end': [openHome, /^Notifications, /, goOffline, 'Mark all as read'],
    },
  ),
  ...buildScenes(
    { dataset: 'empty', login: 'manager' },
    {
      'delete-account': [openAccountDeletion],
      'delete-account-confirmation': [openAccountDeletion, enterPassword, switchToPortuguese, 'Excluir minha conta'],
    },
  ),
];
