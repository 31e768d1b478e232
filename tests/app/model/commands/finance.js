import { MANAGER_ROLES } from '@prumo/domain/access';
import { needsReview } from '@prumo/domain/invoices';
import { createEntry } from '../../../../dev/demo/finance';
import { uploadInvoice } from '../../../../dev/demo/invoices';
import { createEntries, deleteEntry, updateEntry } from '../../../../src/state/finance/thunks';
import {
  confirmInvoiceReview,
  convertInvoice,
  deleteInvoice,
  moveInvoice,
} from '../../../../src/state/invoices/thunks';
import { selectStores } from '../../../../src/state/scope/selectors';
import { THREE_INSTALLMENTS, UNRELATED_TAX_ID } from '../../../support/invoiceTeam';
import expectDeleted from './expectDeleted';

const ENTRY_FIELDS = { kind: 'payable', amountCents: 100, dueDate: '2026-03-10', paidAt: null };

const listUnconvertedInvoices = (listRecords) => listRecords('invoice').filter((invoice) => !invoice.convertedAt);

/** The invoices have an unknown recipient, so they need a review and can move to any store. */
async function createData({ owner, store, otherStore }) {
  let number = 0;
  for (const targetStore of [store, otherStore]) {
    await createEntry(owner, targetStore);
    for (const isConfirmed of [true, false, false]) {
      number += 1;
      const fields = { number, recipientTaxId: UNRELATED_TAX_ID, installments: THREE_INSTALLMENTS };
      const { id, reviewReasons } = await uploadInvoice(owner, targetStore, fields);
      if (isConfirmed) await owner.post(`/invoices/${id}/confirm`, { reviewReasons });
    }
  }
}

async function addEntry({ dispatch, store, marker }) {
  await dispatch(createEntries(store.id, { ...ENTRY_FIELDS, description: marker, category: marker, monthCount: 1 }));
  return { storedSql: 'SELECT FROM finance_entries WHERE category = $1', values: [marker] };
}

async function editEntry({ dispatch, listRecords, openRecord, drawItem, marker }) {
  const entry = openRecord(listRecords('financeEntry'));
  if (!entry) return undefined;
  await dispatch(updateEntry(entry, { description: marker, paidAt: drawItem([null, '2026-03-01']) }));
  return { previousMarker: entry.description };
}

async function removeEntry({ dispatch, listRecords, openRecord }) {
  const entry = openRecord(listRecords('financeEntry'));
  if (!entry) return undefined;
  await dispatch(deleteEntry(entry));
  return expectDeleted('finance_entries', entry.id);
}

async function confirmReview({ dispatch, listRecords, drawItem }) {
  const invoice = drawItem(listRecords('invoice').filter(needsReview));
  if (!invoice) return undefined;
  await dispatch(confirmInvoiceReview(invoice));
  return {
    storedSql: 'SELECT FROM invoices WHERE id = $1 AND confirmed_reasons = review_reasons',
    values: [invoice.id],
  };
}

async function createPayables({ dispatch, listRecords, drawItem }) {
  const invoice = drawItem(listUnconvertedInvoices(listRecords).filter((candidate) => !needsReview(candidate)));
  if (!invoice) return undefined;
  await dispatch(convertInvoice(invoice, { category: 'Alimentos', dueDate: null }));
  return {
    storedSql: 'SELECT FROM finance_entries WHERE invoice_id = $1 AND installment_number = 1',
    values: [invoice.id],
  };
}

async function changeInvoiceStore({ dispatch, getState, listRecords, drawItem }) {
  const invoice = drawItem(listUnconvertedInvoices(listRecords));
  if (invoice) await dispatch(moveInvoice(invoice, drawItem(selectStores(getState())).id));
}

async function removeInvoice({ dispatch, listRecords, drawItem }) {
  const invoice = drawItem(listUnconvertedInvoices(listRecords));
  if (!invoice) return undefined;
  await dispatch(deleteInvoice(invoice));
  return expectDeleted('invoices', invoice.id);
}

export default {
  createData,
  commands: [
    { type: 'financeEntry/save', roles: MANAGER_ROLES, run: addEntry },
    { type: 'financeEntry/save', roles: MANAGER_ROLES, run: editEntry },
    { type: 'financeEntry/delete', roles: MANAGER_ROLES, run: removeEntry },
    { type: 'invoice/confirm', roles: MANAGER_ROLES, run: confirmReview },
    { type: 'invoice/convert', roles: MANAGER_ROLES, run: createPayables },
    { type: 'invoice/move', roles: MANAGER_ROLES, run: changeInvoiceStore },
    { type: 'invoice/delete', roles: MANAGER_ROLES, run: removeInvoice },
  ],
};
