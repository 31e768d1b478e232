import { buildPayables, hasPayableAmounts } from './payables.js';

const isUnmodified = (payable) => !payable.paidAt && !payable.isEdited && !payable.deletedAt;
const listUndeletedIds = (payables) => payables.filter((payable) => !payable.deletedAt).map((payable) => payable.id);

/**
 * Plans how `payables`, deleted ones included, follow the changed instalments of `invoice`. Returns the payables to
 * create and to update, the `deletedIds`, and the `flaggedIds` of those that stay although they differ.
 */
export function planPayableChanges(invoice, payables) {
  const findExpected = (payable) => buildPayables(invoice, payable.dueDate)[payable.installmentNumber - 1];
  const hasExpectedAmount = (payable) => findExpected(payable)?.amountCents === payable.amountCents;
  const isDifferent = (payable) => !hasExpectedAmount(payable) || findExpected(payable).dueDate !== payable.dueDate;

  const expectedPayables = buildPayables(invoice, payables[0].dueDate);
  const hasCountChanged = expectedPayables.length !== payables.length;
  const unmodifiedPayables = payables.filter(isUnmodified);
  const modifiedPayables = payables.filter((payable) => !isUnmodified(payable));
  const isSplitAnew = hasCountChanged || !unmodifiedPayables.every(hasExpectedAmount);

  // Splitting the total anew around a payable that cannot change would charge part of it twice, or not at all.
  if (!hasPayableAmounts(invoice) || (isSplitAnew && !modifiedPayables.every(hasExpectedAmount))) {
    return { createdPayables: [], updatedPayables: [], deletedIds: [], flaggedIds: listUndeletedIds(payables) };
  }
  return {
    createdPayables: expectedPayables.slice(payables.length),
    updatedPayables: unmodifiedPayables
      .filter((payable) => findExpected(payable) && (hasCountChanged || isDifferent(payable)))
      .map((payable) => ({ id: payable.id, ...findExpected(payable) })),
    deletedIds: listUndeletedIds(unmodifiedPayables.filter((payable) => !findExpected(payable))),
    flaggedIds: listUndeletedIds(modifiedPayables.filter(isDifferent)),
  };
}
