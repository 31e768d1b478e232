import { randomUUID } from 'node:crypto';
import { afterEach } from 'node:test';
import { addMember, createCodeMember, createCompany, createStore, signUpUser } from '../../../dev/demo/accounts.js';
import { createSupplier } from '../../../dev/demo/inventory.js';
import { uploadCertificate } from '../../../dev/demo/invoices.js';
import { createCompanyCertificate, encodeCertificateFile } from '../../../dev/fakes/certificates.js';
import { BRANCH_TAX_ID, STORE_TAX_ID, UNRELATED_TAX_ID } from '../invoiceTeam.js';
import { createInvite } from '../members.js';
import { listResetCodes } from '../emailedCodes.js';
import { setUpTestServer } from '../setUpTestServer.js';
import { buildAccountSamples } from './samples/accounts.js';
import { buildChecklistSamples } from './samples/checklists.js';
import { buildFinanceSamples } from './samples/finance.js';
import { buildInspectionSamples } from './samples/inspection.js';
import { buildProductSamples } from './samples/products.js';
import { createSnapshot } from './snapshot.js';
import { createStoreRecords } from './storeRecords.js';

async function createCompanyRecords({ apiUrl }, companyFields, storeFieldsList) {
  const owner = await signUpUser(apiUrl);
  const company = await createCompany(owner, companyFields);
  const certificate = await uploadCertificate(owner, company);
  const stores = [];
  for (const storeFields of storeFieldsList) {
    const records = await createStoreRecords(owner, company, storeFields);
    stores.push({ ...records, ids: { ...records.ids, certificate: certificate.id } });
  }
  // Every manager reads this supplier, and must not get the other stores' ids or prices with it.
  await createSupplier(owner, company, {
    storeIds: stores.map(({ ids }) => ids.store),
    prices: stores.map(({ ids }) => ({ productId: ids.product, storeId: ids.store, priceCents: 990 })),
  });
  return { owner, stores };
}

/** Returns the address and codes of an account that is not a caller, for the routes that take credentials. */
async function createCredentials(server) {
  const person = await signUpUser(server.apiUrl);
  const { email } = person.user;
  const store = await createStore(person, await createCompany(person, { name: 'Cantina' }), { name: 'Lapa' });
  const invite = await createInvite(person, [store]);
  await server.anonymous.post('/auth/password-reset', { email });
  await server.runJobs();
  const [resetCode] = listResetCodes(server.mailer.sentEmails, email);
  return { email, inviteCode: invite.code, resetCode, signInCode: (await createCodeMember(person, [store])).code };
}

/**
 * Runs a server with three stores: `home`, `sibling` in the same company, and `foreign` in another company.
 * `samples` has a valid request per route that refers to `home.ids`, and to `newIds` for the records that it creates.
 * Each test starts from the same rows.
 */
export async function setUpRouteFixture() {
  const server = await setUpTestServer();
  const homeCompany = await createCompanyRecords(server, { name: 'Grupo Tempero', taxId: STORE_TAX_ID }, [
    { name: 'Centro', taxId: STORE_TAX_ID },
    { name: 'Pinheiros', taxId: BRANCH_TAX_ID },
  ]);
  const foreignCompany = await createCompanyRecords(server, { name: 'Rede Brasa', taxId: UNRELATED_TAX_ID }, [
    { name: 'Savassi', taxId: UNRELATED_TAX_ID },
  ]);
  const [home, sibling] = homeCompany.stores;
  const [foreign] = foreignCompany.stores;
  const { owner } = homeCompany;

  // With a second owner, `owner` can delete their account.
  await addMember(owner, 'owner', [home.store]);
  const removedManager = await addMember(owner, 'manager', [home.store]);
  await owner.delete(`/members/${removedManager.member.id}`);
  const staffAndForeignOwner = await addMember(foreignCompany.owner, 'owner', [foreign.store]);
  await staffAndForeignOwner.post('/invites/accept', { code: (await createInvite(owner, [home.store])).code });

  const callers = {
    anonymous: server.anonymous,
    removedManager,
    foreignOwner: foreignCompany.owner,
    siblingManager: sibling.manager,
    siblingStaff: sibling.staff,
    staffAndForeignOwner,
    unassignedStaff: await addMember(owner, 'staff', [home.store]),
    auditor: await addMember(owner, 'auditor', [home.store]),
    accountant: await addMember(owner, 'accountant', [home.store]),
    staff: home.staff,
    manager: home.manager,
    owner,
  };
  const credentials = await createCredentials(server);
  const newIds = Object.fromEntries(Object.keys(home.ids).map((name) => [name, randomUUID()]));
  const context = { ids: home.ids, newIds, edit: { writeId: randomUUID(), baseVersion: 1 } };
  const samples = {
    ...buildAccountSamples(context, credentials),
    ...buildChecklistSamples(context),
    ...buildInspectionSamples(context),
    ...buildProductSamples(context),
    ...buildFinanceSamples(context, encodeCertificateFile(createCompanyCertificate(STORE_TAX_ID))),
  };

  const snapshot = await createSnapshot(server.pool);
  afterEach(() => snapshot.restoreRows());
  return { server, snapshot, callers, samples, newIds, home, sibling, foreign };
}
