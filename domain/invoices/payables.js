import { amountCentsSchema } from '../validation/index.js';
import { getInvoiceNumber } from './accessKey.js';

// The layout's own limit, which keeps a description within a finance entry's.
const MAX_ISSUER_NAME_LENGTH = 60;

/** Tells whether the issuer cancelled `invoice` or SEFAZ denied it, so that nothing is owed. */
export function isInvoiceVoid(invoice) {
  return invoice.status === 'cancelled' || invoice.status === 'denied';
}

export function sumInstallments(installments) {
  return installments.reduce((sumCents, installment) => sumCents + installment.amountCents, 0);
}

/** Lists one `{dueDate, amountCents}` per payable: the instalments above zero, or else the total. */
export function listPayableInstallments(invoice, defaultDueDate = null) {
  const installments = invoice.installments.filter((installment) => installment.amountCents > 0);
  if (installments.length === 0) return [{ dueDate: defaultDueDate, amountCents: invoice.totalCents }];
  return installments.map(({ dueDate, amountCents }) => ({ dueDate: dueDate ?? defaultDueDate, amountCents }));
}

export function needsDueDate(invoice) {
  return listPayableInstallments(invoice).some((installment) => installment.dueDate === null);
}

/** Tells whether each payable of `invoice` would have an amount that a finance entry accepts. */
export function hasPayableAmounts(invoice) {
  return listPayableInstallments(invoice).every(({ amountCents }) => amountCentsSchema.safeParse(amountCents).success);
}

/** Returns a description that reads the same in both languages, such as `Serra Azul · NF-e 1201 (2/3)`. */
function buildPayableDescription(invoice, installmentNumber, installmentCount) {
  const issuerName = [...invoice.issuerName].slice(0, MAX_ISSUER_NAME_LENGTH).join('');
  const suffix = installmentCount > 1 ? ` (${installmentNumber}/${installmentCount})` : '';
  return `${issuerName} · NF-e ${getInvoiceNumber(invoice.accessKey)}${suffix}`;
}

/** Lists the `{installmentNumber, description, dueDate, amountCents}` of each payable that `invoice` converts to. */
export function buildPayables(invoice, defaultDueDate) {
  return listPayableInstallments(invoice, defaultDueDate).map((installment, index, installments) => ({
    ...installment,
    installmentNumber: index + 1,
    description: buildPayableDescription(invoice, index + 1, installments.length),
  }));
}
