import { addMember, createCompany, createStore, signUpUser } from '../../dev/demo/accounts.js';

export const STORE_TAX_ID = '11222333000181';
export const BRANCH_TAX_ID = '11222333000262';
export const UNRELATED_TAX_ID = '98765432000198';

export const THREE_INSTALLMENTS = [
  ['2026-03-10', '300.01'],
  ['2026-04-10', '300.00'],
  ['2026-05-10', '299.99'],
];

/** Creates a company whose two stores have a CNPJ each. `manager` belongs to `store` only. */
export async function createInvoiceTeam({ apiUrl }) {
  const owner = await signUpUser(apiUrl);
  const company = await createCompany(owner);
  const store = await createStore(owner, company, { name: 'Centro', taxId: STORE_TAX_ID });
  const branch = await createStore(owner, company, { name: 'Pinheiros', taxId: BRANCH_TAX_ID });
  return { owner, company, store, branch, manager: await addMember(owner, 'manager', [store]) };
}

export async function listInvoices(person, store) {
  return (await person.get(`/invoices?store=${store.id}`)).items;
}

export async function listPayables(person, store) {
  return (await person.get(`/finance/entries?store=${store.id}&kind=payable`)).items;
}
