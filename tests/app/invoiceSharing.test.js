import { act, screen, waitFor } from '@testing-library/react-native';
import { addMember } from '../../dev/demo/accounts';
import { uploadInvoice } from '../../dev/demo/invoices';
import { createInvoiceTeam } from '../support/invoiceTeam';
import { setUpServer } from './support/server';
import { launchSignedInApp, pressControls } from './support/ui';

const server = setUpServer();

async function openAccountantInvoices(invoiceFields) {
  const { owner, store } = await createInvoiceTeam(server);
  const invoice = await uploadInvoice(owner, store, invoiceFields);
  const device = await launchSignedInApp(server, await addMember(owner, 'accountant', [store]), store);
  await pressControls('Finance', 'Invoices');
  return { invoice, connectivity: device.adapters.connectivity, sharedItems: device.adapters.sharing.sharedItems };
}

const getText = ({ bytes }) => Buffer.from(bytes).toString();

test("an accountant shares an invoice's XML", async () => {
  const { invoice, sharedItems } = await openAccountantInvoices();

  await pressControls(/Laticínios Serra Azul/, 'Share XML');

  await waitFor(() => expect(sharedItems).toMatchObject([{ fileName: `${invoice.accessKey}.xml` }]));
  expect(getText(sharedItems[0])).toContain(`<infNFe Id="NFe${invoice.accessKey}"`);
});

test("an accountant shares a month's XML as a zip file", async () => {
  const { invoice, sharedItems } = await openAccountantInvoices();

  await pressControls("Share a month's XML", 'March 2026');

  await waitFor(() => expect(sharedItems).toMatchObject([{ fileName: 'NF-e Centro 2026-03.zip' }]));
  expect(getText(sharedItems[0])).toContain(`notas/${invoice.accessKey}.xml`);
});

test('sharing a month without invoices says so', async () => {
  await openAccountantInvoices();

  await pressControls("Share a month's XML", 'January 2026');

  expect(await screen.findByText('This store has no invoices issued in that month.')).toBeOnTheScreen();
});

test("a cancelled invoice's XML is named as cancelled", async () => {
  const { invoice, sharedItems } = await openAccountantInvoices({ protocolCode: 101 });

  await pressControls(/Laticínios Serra Azul/, 'Share XML');

  await waitFor(() => expect(sharedItems).toMatchObject([{ fileName: `${invoice.accessKey}-Cancelled.xml` }]));
});

test('sharing a month offline says that the server cannot be reached', async () => {
  const { connectivity } = await openAccountantInvoices();
  await screen.findByText(/Laticínios Serra Azul/);
  act(() => connectivity.setOnline(false));

  await pressControls("Share a month's XML", 'March 2026');

  expect(await screen.findByText(/^Could not reach the server/)).toBeOnTheScreen();
});
