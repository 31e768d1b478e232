import { addDays, getLocalDate } from '@prumo/domain/time';
import { CERTIFICATE_PASSWORD, createCompanyCertificate, encodeCertificateFile } from '../fakes/certificates.js';
import { buildEventXml, buildInvoiceFields, buildInvoiceXml, buildSummaryXml } from '../fakes/invoiceXml.js';
import { createFileForm } from '../server/apiClient.js';

export function createCertificateForm(fileBytes, password = CERTIFICATE_PASSWORD) {
  const form = createFileForm(fileBytes, 'certificado.pfx');
  form.append('password', password);
  return form;
}

export function uploadCertificate(owner, company, certificate = createCompanyCertificate(company.taxId)) {
  const form = createCertificateForm(encodeCertificateFile(certificate));
  return owner.post(`/invoice-certificates?company=${company.id}`, form);
}

export function uploadXml(person, store, xml) {
  return person.post(`/invoices?store=${store.id}`, createFileForm(xml, 'nfe.xml'));
}

/** Uploads a full invoice, by default addressed to `store`, and returns it. */
export function uploadInvoice(person, store, fields) {
  return uploadXml(person, store, buildInvoiceXml(buildInvoiceFields({ recipientTaxId: store.taxId, ...fields })));
}

/** Uploads the summary of an invoice with `fields` and converts it on `dueDate`. Returns its one payable. */
export async function convertSummary(person, store, fields, dueDate) {
  const summaryXml = buildSummaryXml(buildInvoiceFields({ recipientTaxId: store.taxId, ...fields }));
  const { id, reviewReasons } = await uploadXml(person, store, summaryXml);
  await person.post(`/invoices/${id}/confirm`, { reviewReasons });
  const { items } = await person.post(`/invoices/${id}/payables`, { category: 'Alimentos', dueDate });
  return items[0];
}

/** Adds a bill that its full invoice has split in two, and a bill whose invoice was then cancelled. */
async function loadChangedBills(manager, store, today) {
  const supplier = { issuerTaxId: '12345678000276', issuerName: 'Pescados Mar Aberto Ltda' };
  const splitFields = { ...supplier, number: 741, issuedAt: `${addDays(today, -10)}T08:20:00-03:00`, total: '1640.00' };
  await convertSummary(manager, store, splitFields, addDays(today, 30));
  const installments = [3, 17].map((dayCount) => [addDays(today, dayCount), '820.00']);
  await uploadInvoice(manager, store, { ...splitFields, installments });

  const cancelledFields = { ...splitFields, number: 739, total: '512.00' };
  await convertSummary(manager, store, cancelledFields, addDays(today, 1));
  await uploadXml(
    manager,
    store,
    buildEventXml(buildInvoiceFields({ ...cancelledFields, recipientTaxId: store.taxId })),
  );
}

/** With the certificate in place, the import job adds the fake source's invoices. */
export async function loadDemoInvoices({ owner, manager, company, stores: [centro], clock, now }) {
  clock.setTime(now);
  const today = getLocalDate(now, centro.timezone);
  const supplier = { issuerTaxId: '12345678000195', issuerName: 'Embalagens Boa Vista Ltda' };
  await uploadCertificate(owner, company);

  const purchase = await uploadInvoice(manager, centro, {
    ...supplier,
    number: 5531,
    issuedAt: `${addDays(today, -9)}T14:10:00-03:00`,
    total: '780.40',
    installments: [5, 35].map((dayCount) => [addDays(today, dayCount), '390.20']),
  });
  await manager.post(`/invoices/${purchase.id}/payables`, { category: 'Embalagens' });
  await uploadInvoice(manager, centro, {
    ...supplier,
    number: 5602,
    issuedAt: `${addDays(today, -3)}T11:05:00-03:00`,
    total: '96.00',
    purpose: 4,
  });
  await loadChangedBills(manager, centro, today);
}
