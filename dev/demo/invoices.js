import { addDays, getLocalDate } from '@prumo/domain/time';
import { CERTIFICATE_PASSWORD, createCompanyCertificate, encodeCertificateFile } from '../fakes/certificates.js';
import { buildInvoiceFields, buildInvoiceXml } from '../fakes/invoiceXml.js';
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

/** With the certificate in place, the import job adds the fake source's invoices. */
export async function loadDemoInvoices({ owner, manager, company, stores: [centro], now }) {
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
}
