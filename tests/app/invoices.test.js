import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStore } from '../../dev/demo/accounts';
import { convertSummary, uploadCertificate, uploadInvoice, uploadXml } from '../../dev/demo/invoices';
import { CERTIFICATE_PASSWORD, createCompanyCertificate, encodeCertificateFile } from '../../dev/fakes/certificates';
import { buildEventXml, buildInvoiceFields, buildInvoiceXml } from '../../dev/fakes/invoiceXml';
import { createInvoiceTeam, listInvoices, listPayables, THREE_INSTALLMENTS } from '../support/invoiceTeam';
import { waitForPendingTimes } from './support/notifications';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { fillField, launchSignedInApp, pickDateTime, pressControl, pressControls } from './support/ui';

const ISSUER_NAME = 'Laticínios Serra Azul Ltda';

const server = setUpServer();

async function openInvoices(person, store) {
  const device = await launchSignedInApp(server, person, store);
  await pressControl('Finance');
  await pressControl('Invoices');
  return device;
}

function setPickedFiles(device, contentsByName) {
  const files = Object.entries(contentsByName).map(([name, content]) => ({ name, blob: new Blob([content]) }));
  device.adapters.documentPicker.setNextFiles(files);
}

async function startConversion() {
  await pressControl('Turn into payable');
  await pressControl('Category');
  await pressControl('Rent');
}

async function submitCertificate(password) {
  const { owner, company, store } = await createInvoiceTeam(server);
  const device = await openInvoices(owner, store);
  setPickedFiles(device, { 'tempero.pfx': encodeCertificateFile(createCompanyCertificate(company.taxId)) });
  await pressControl(/^No certificate/);
  await pressControl('Add certificate');
  await pressControl('A1 certificate file');
  await screen.findByText('tempero.pfx');
  await fillField('Certificate password', password);
  await pressControl('Upload certificate');
  return device;
}

test('a manager sees that the store has no certificate', async () => {
  const { manager, store } = await createInvoiceTeam(server);

  await openInvoices(manager, store);

  expect(await screen.findByText(/^No certificate\. Ask the owner/)).toBeOnTheScreen();
});

test('an uploaded invoice says that SEFAZ has not confirmed it', async () => {
  const { manager, store } = await createInvoiceTeam(server);
  await uploadInvoice(manager, store);
  await openInvoices(manager, store);

  await pressControl(new RegExp(ISSUER_NAME));

  expect(await screen.findByText(/^Uploaded by hand and not confirmed by SEFAZ/)).toBeOnTheScreen();
});

test('uploading several files shows the result of each', async () => {
  const { manager, store, branch } = await createInvoiceTeam(server);
  setPickedFiles(await openInvoices(manager, store), {
    'danfe.pdf': '%PDF-1.7',
    'pinheiros.xml': buildInvoiceXml(buildInvoiceFields({ recipientTaxId: branch.taxId })),
    'centro.xml': buildInvoiceXml(buildInvoiceFields()),
  });

  await pressControl('Upload XML');

  expect(await screen.findByText('Added to Centro')).toBeOnTheScreen();
  expect(screen.getByText(/^This file is not XML/)).toBeOnTheScreen();
  expect(screen.getByText('This invoice belongs to a store that you have no access to.')).toBeOnTheScreen();
});

test('an invoice that is confirmed and converted offline becomes payables after reconnecting', async () => {
  const { manager, store } = await createInvoiceTeam(server);
  await uploadInvoice(manager, store, { installments: THREE_INSTALLMENTS, environment: 2 });
  const { connectivity } = (await openInvoices(manager, store)).adapters;
  await pressControl(ISSUER_NAME);
  act(() => connectivity.setOnline(false));

  await pressControl('Confirm invoice');
  await pressControl('Confirm');
  await startConversion();
  await pressControl('Create 3 payables');
  await screen.findByText('In payables');
  act(() => connectivity.setOnline(true));

  await waitFor(async () => expect(await listPayables(manager, store)).toHaveLength(3));
});

test('converting an invoice without instalments asks for the due date', async () => {
  const { manager, store } = await createInvoiceTeam(server);
  await uploadInvoice(manager, store);
  await openInvoices(manager, store);
  await pressControl(ISSUER_NAME);
  await startConversion();

  await pressControl('Create 1 payable');
  await screen.findByText('Fill in this field.');
  await pickDateTime('Due date', '2026-03-20');
  await pressControl('Create 1 payable');

  await waitFor(async () => expect(await listPayables(manager, store)).toMatchObject([{ dueDate: '2026-03-20' }]));
});

test('a cancelled invoice offers no conversion', async () => {
  const { manager, store } = await createInvoiceTeam(server);
  await uploadXml(manager, store, buildEventXml(await uploadInvoice(manager, store)));
  await openInvoices(manager, store);

  await pressControl(ISSUER_NAME);

  expect(await screen.findByText('The supplier cancelled this invoice.')).toBeOnTheScreen();
  expect(screen.queryByText('Turn into payable')).toBeNull();
});

test('an owner moves an invoice to a store with the same CNPJ', async () => {
  const { owner, company, store } = await createInvoiceTeam(server);
  const kiosk = await createStore(owner, company, { name: 'Quiosque', taxId: store.taxId });
  await uploadInvoice(owner, store);
  await openInvoices(owner, store);
  await pressControl(ISSUER_NAME);

  await pressControl('Move to another store');
  await pressControl('Quiosque');

  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
  await waitFor(async () => expect(await listInvoices(owner, kiosk)).toHaveLength(1));
});

test('an owner uploads the certificate', async () => {
  await submitCertificate(CERTIFICATE_PASSWORD);

  expect(await screen.findByText('Valid until 2099-01-01')).toBeOnTheScreen();
});

test('a certificate that expires within 30 days is marked in its list', async () => {
  const { owner, company, store } = await createInvoiceTeam(server);
  const certificate = createCompanyCertificate(company.taxId, { expiresAt: '2026-03-25T12:00:00Z' });
  await uploadCertificate(owner, company, certificate);
  await launchSignedInApp(server, owner, store);

  await pressControls('More', 'NF-e certificate');

  expect(await screen.findByText('Expires on 2026-03-25')).toBeOnTheScreen();
});

test("the device keeps no copy of an uploaded certificate's file", async () => {
  const { documentPicker } = (await submitCertificate(CERTIFICATE_PASSWORD)).adapters;

  await waitFor(() => expect(documentPicker.hasCopies()).toBe(false));
});

test('a wrong certificate password has its own message', async () => {
  await submitCertificate('wrong');

  expect(await screen.findByText('Wrong password for this certificate.')).toBeOnTheScreen();
});

test('an owner turns on the awareness event after a confirmation', async () => {
  const { owner, company, store } = await createInvoiceTeam(server);
  await uploadCertificate(owner, company);
  await launchSignedInApp(server, owner, store);
  await pressControl('More');
  await pressControl('NF-e certificate');

  fireEvent(await screen.findByLabelText('Get full invoices'), 'valueChange', true);
  await pressControl('Turn on');

  await waitFor(async () => {
    const { items } = await owner.get(`/invoice-certificates?company=${company.id}`);
    expect(items).toMatchObject([{ isAwarenessEnabled: true }]);
  });
});

test('a manager deletes an uploaded invoice', async () => {
  const { manager, store } = await createInvoiceTeam(server);
  await uploadInvoice(manager, store);
  await openInvoices(manager, store);

  await pressControls(ISSUER_NAME, 'Delete invoice', 'Delete');

  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
  await waitFor(async () => expect(await listInvoices(manager, store)).toEqual([]));
});

test('an invoice that is too old to be synced stays confirmed after the upload', async () => {
  const { manager, store } = await createInvoiceTeam(server);
  await uploadInvoice(manager, store, { issuedAt: '2025-10-01T09:30:00-03:00', environment: 2 });
  const { session } = await openInvoices(manager, store);

  await pressControls(ISSUER_NAME, 'Confirm invoice', 'Confirm');
  await screen.findByText('Turn into payable');
  await waitUntilSynced(session);

  expect(await screen.findByText('Turn into payable')).toBeOnTheScreen();
});

test("the payment sheet warns that the bill's invoice was cancelled", async () => {
  const { manager, store } = await createInvoiceTeam(server);
  await convertSummary(manager, store, {}, '2026-03-10');
  await uploadXml(manager, store, buildEventXml(buildInvoiceFields()));
  await launchSignedInApp(server, manager, store);

  await pressControls('Finance', 'Mark paid');

  expect(await screen.findByText(/^The supplier cancelled this bill's invoice/)).toBeOnTheScreen();
});

test('the notification of changed instalments opens the updated payables', async () => {
  const { manager, store } = await createInvoiceTeam(server);
  await convertSummary(manager, store, {}, '2026-06-30');
  await uploadInvoice(manager, store, { installments: THREE_INSTALLMENTS });
  await launchSignedInApp(server, manager, store);

  await pressControls('Notifications, 1 unread', "Check this invoice's due dates");

  expect(await screen.findAllByText('Updated from invoice')).toHaveLength(3);
});

test("cancelling an invoice cancels its bill's reminders", async () => {
  const { manager, store } = await createInvoiceTeam(server);
  await convertSummary(manager, store, {}, '2026-03-10');
  const device = await createDevice(server);
  const session = await device.signIn(manager);
  await waitForPendingTimes(device, 'bill_due', ['03-09T11:00', '03-10T11:00']);

  await uploadXml(manager, store, buildEventXml(buildInvoiceFields()));
  await waitUntilSynced(session);

  await waitForPendingTimes(device, 'bill_due', []);
});
