import { isDeepStrictEqual } from 'node:util';
import { getInvoiceNumber, isInvoiceVoid, listPayableInstallments, planPayableChanges } from '@prumo/domain/invoices';
import { deleteNotifications, insertNotifications, listResponsibleUsers } from '../../notifications/queries.js';
import { deletePayables, flagPayables, insertPayables, lockPayables, updatePayables } from './queries.js';

/** Tells the store's managers that the bills of `invoice` changed. It replaces an earlier notification about them. */
export async function notifyBillChange(client, invoice, now) {
  const { id: refId, companyId, storeId, issuerName, accessKey, totalCents } = invoice;
  const data = { description: `${issuerName} · NF-e ${getInvoiceNumber(accessKey)}`, amountCents: totalCents };
  const notification = { companyId, storeId, type: 'bill_changed', refId, sendAt: now, data };
  const userIds = (await listResponsibleUsers(client, storeId)).map((user) => user.id);
  await deleteNotifications(client, userIds, notification);
  await insertNotifications(client, userIds, notification);
}

/** Updates or flags the payables of `invoice` when a new document has changed the instalments of `previousInvoice`. */
export async function reconcilePayables(client, invoice, previousInvoice, now) {
  const isUnchanged = isDeepStrictEqual(listPayableInstallments(invoice), listPayableInstallments(previousInvoice));
  if (isUnchanged || isInvoiceVoid(invoice)) return;

  const payables = await lockPayables(client, invoice.id);
  const firstPayable = payables.find((payable) => !payable.deletedAt);
  if (!firstPayable) return;

  const changes = planPayableChanges(invoice, payables);
  await insertPayables(client, invoice, { ...firstPayable, installmentNotice: 'updated' }, changes.createdPayables);
  await updatePayables(client, changes.updatedPayables);
  await deletePayables(client, changes.deletedIds, now);
  await flagPayables(client, changes.flaggedIds);
  if (Object.values(changes).some((items) => items.length > 0)) await notifyBillChange(client, invoice, now);
}
