import { createInvite } from '../../../tests/support/members.js';
import { createCompany, createStore, signUpUser } from '../../demo/accounts.js';
import { createDocument } from '../../demo/documents.js';
import { createEntry } from '../../demo/finance.js';
import { createProduct, submitCount } from '../../demo/inventory.js';
import { uploadInvoice } from '../../demo/invoices.js';
import { createLabel, createLabelOutcome } from '../../demo/labels.js';
import { ALL_DATASETS, LONG_EMAIL } from '../datasets.js';
import {
  buildScenes,
  chainSteps,
  createFillStep,
  createNewUserStep,
  goOffline,
  openHome,
  openMoreTab,
  switchToPortuguese,
} from '../steps.js';

const openStores = chainSteps(openMoreTab, 'Stores');
const openStoreForm = chainSteps(openStores, /^Centro/);
const openMembers = chainSteps(openMoreTab, 'Members');
const openInviteActions = chainSteps(openMembers, new RegExp(`^${LONG_EMAIL}`));
const openStaffActions = chainSteps(openMembers, createFillStep({ 'Search by name or e-mail': 'Souza' }), /^Ana/);
const denyLocation = (page) => page.evaluate(() => window.adapters.location.setPermission('blocked'));

async function createDeletedStore(owner) {
  const company = await createCompany(owner);
  const store = await createStore(owner, company);
  const product = await createProduct(owner, company);
  await createEntry(owner, store);
  await createDocument(owner, store);
  await uploadInvoice(owner, store, { number: 1201, recipientTaxId: company.taxId });
  await createLabelOutcome(owner, await createLabel(owner, store), { outcome: 'discarded' });
  await submitCount(owner, store, [{ productId: product.id, qty: 1 }]);
  await owner.delete(`/stores/${store.id}`);
}

async function joinCompanyWithoutStores(person) {
  const owner = await signUpUser(person.apiUrl);
  const store = await createStore(owner, await createCompany(owner));
  await person.post('/invites/accept', { code: (await createInvite(owner, [store])).code });
  await owner.delete(`/stores/${store.id}`);
}

async function expireInvites(page, { server }) {
  const timeAfterExpiry = '2026-04-01T12:00:00Z';
  server.clock.setTime(timeAfterExpiry);
  await page.evaluate((time) => window.adapters.clock.setTime(time), timeAfterExpiry);
}

export default [
  ...buildScenes(
    { dataset: 'empty' },
    {
      welcome: [createNewUserStep()],
      'join-company': [createNewUserStep(), 'Enter invite code', goOffline],
      'create-company': [createNewUserStep(), 'Create company'],
      'picker-unassigned': [createNewUserStep(joinCompanyWithoutStores)],
      'picker-no-stores': [createNewUserStep(createCompany)],
      'picker-deleted-store': [createNewUserStep(createDeletedStore)],
      'deleted-store-history': [createNewUserStep(createDeletedStore), 'Centro'],
      'deleted-store-finance': [createNewUserStep(createDeletedStore), 'Bills and invoices'],
      'deleted-store-entry': [createNewUserStep(createDeletedStore), 'Bills and invoices', /^Aluguel/],
      'deleted-store-invoice': [createNewUserStep(createDeletedStore), 'Bills and invoices', 'Invoices', /NF-e 1201/],
      'deleted-store-waste': [createNewUserStep(createDeletedStore), 'Waste report'],
      'deleted-store-actions': [createNewUserStep(createDeletedStore), 'Corrective actions'],
      'deleted-store-documents': [createNewUserStep(createDeletedStore), 'Store documents'],
      'deleted-store-lists': [createNewUserStep(createDeletedStore), 'All shopping lists'],
      'deleted-store-counts': [createNewUserStep(createDeletedStore), 'Inventory counts'],
      'deleted-store-count': [createNewUserStep(createDeletedStore), 'Inventory counts', /Submitted on/],
      'deleted-store-label': [createNewUserStep(createDeletedStore), 'Labels', 'Molho de tomate'],
      'deleted-store-list': [createNewUserStep(createDeletedStore), 'All shopping lists', /^Week/],
      'deleted-store-report': [createNewUserStep(createDeletedStore), 'Centro', 'Inspection report'],
      'stores-with-deleted': [
        createNewUserStep(createDeletedStore),
        'Create store',
        createFillStep({ 'Store name': 'Moema' }),
        'Create store',
        openStores,
      ],
    },
  ),
  ...buildScenes(
    { dataset: ALL_DATASETS, login: 'owner' },
    {
      picker: [openHome, 'Switch store'],
      stores: [openStores],
      'create-store': [openStores, 'Create store'],
      'edit-store': [openStoreForm],
      'delete-store': [openStoreForm, 'Delete store'],
      'edit-company': [openStores, 'Company details'],
      members: [openMembers],
      'invite-member': [openMembers, 'Invite member'],
      'member-actions': [openStaffActions],
      'edit-member': [openStaffActions, 'Change role or stores'],
      'remove-member': [openStaffActions, 'Remove member'],
      'audit-log': [openMoreTab, 'Audit log'],
    },
  ),
  ...buildScenes(
    { dataset: 'empty', login: 'owner' },
    {
      timezones: [openStoreForm, 'Time zone'],
      'demotion-confirmation': [
        openMembers,
        /^Olívia/,
        'Change role or stores',
        'Manager',
        switchToPortuguese,
        'Salvar',
      ],
      'invite-owner': [openMembers, 'Invite member', 'Owner'],
      'members-no-results': [openMembers, createFillStep({ 'Search by name or e-mail': 'Zeca' })],
      'audit-log-no-events': [openMoreTab, 'Audit log', 'Company'],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner' },
    {
      'invite-expired': [
        openMoreTab,
        expireInvites,
        'Members',
        createFillStep({ 'Search by name or e-mail': 'beatriz' }),
      ],
      'invite-actions': [openInviteActions],
      'invite-code': [openInviteActions, 'Resend invite'],
      'revoke-confirmation': [openInviteActions, switchToPortuguese, 'Revogar convite'],
      'edit-invite': [openInviteActions, 'Change role or stores'],
      'copy-source': [openStores, 'Create store', 'Copy schedules and items from'],
      'invite-stores': [openMembers, 'Invite member', 'Stores'],
      'store-filter': [openMembers, 'Store'],
      'edit-member-unsent': [openStaffActions, 'Change role or stores', 'Accountant'],
      replacements: [openStaffActions, 'Remove member', 'Who takes over'],
    },
  ),
  ...buildScenes(
    { dataset: 'empty', login: 'manager', isScrolled: true },
    {
      'store-position': [openStoreForm, 'Add a date', 'Done', 'Close the next day too', 'Use my location'],
      'store-position-denied': [openStoreForm, denyLocation, 'Use my location'],
    },
  ),
  ...buildScenes(
    { dataset: 'long', login: 'owner', isScrolled: true },
    { 'audit-log-end': [openMoreTab, 'Audit log'] },
  ),
];
