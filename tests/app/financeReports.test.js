import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMember } from '../../dev/demo/accounts';
import { createEntry } from '../../dev/demo/finance';
import { convertSummary, uploadXml } from '../../dev/demo/invoices';
import { buildEventXml, buildInvoiceFields } from '../../dev/fakes/invoiceXml';
import { createInvoiceTeam } from '../support/invoiceTeam';
import { createTeam } from '../support/team';
import { setUpServer } from './support/server';
import { launchSignedInApp, pressControl, pressControls } from './support/ui';

const server = setUpServer();

async function waitForSharedFile(device) {
  const { sharedItems } = device.adapters.sharing;
  await waitFor(() => expect(sharedItems).toHaveLength(1));
  return sharedItems[0];
}

test('the cash flow follows the chosen month and stores', async () => {
  const { owner, store, otherStore } = await createTeam(server);
  await createEntry(owner, store, { paidAt: '2026-02-10' });
  await createEntry(owner, otherStore, { kind: 'receivable', amountCents: 20_000, paidAt: '2026-02-11' });
  await launchSignedInApp(server, owner, store);
  await pressControl('Finance');
  await pressControl('Cash flow');
  await screen.findByText('No money in or out this month');

  await pressControl('Previous month');
  await screen.findByLabelText('Net: −R$ 500.00');
  await pressControl('Store');
  await pressControl('All stores');

  expect(await screen.findByLabelText('Net: −R$ 300.00')).toBeOnTheScreen();
});

test('a month without entries offers no export', async () => {
  const { manager, store } = await createTeam(server);
  await launchSignedInApp(server, manager, store);
  await pressControl('Finance');

  await pressControl('Income statement');

  await screen.findByText('Nothing due this month');
  expect(screen.queryByText('Export month (CSV)')).not.toBeOnTheScreen();
});

test('the Portuguese month heading starts with a capital', async () => {
  const { manager, store } = await createTeam(server);
  await launchSignedInApp(server, manager, store, { languageTags: ['pt-BR'] });
  await pressControl('Finanças');

  await pressControl('Fluxo de caixa');

  expect(await screen.findByText('Março de 2026')).toBeOnTheScreen();
});

test('the chart of a month with only payments extends below zero', async () => {
  const { manager, store } = await createTeam(server);
  await createEntry(manager, store, { amountCents: 480_000, paidAt: '2026-03-01' });
  await launchSignedInApp(server, manager, store);
  await pressControl('Finance');
  await pressControl('Cash flow');

  fireEvent(await screen.findByLabelText(/^1–7: /), 'layout', { nativeEvent: { layout: { width: 326 } } });

  expect(await screen.findByText('−5k')).toBeOnTheScreen();
});

test('a report says that it omits unsent changes', async () => {
  const { manager, store } = await createTeam(server);
  await createEntry(manager, store);
  const device = await launchSignedInApp(server, manager, store);
  await pressControl('Finance');
  await pressControl('Mark paid');
  device.adapters.connectivity.setOnline(false);
  await pressControl('Confirm');

  await pressControl('Cash flow');

  expect(await screen.findByText('Unsent changes are not in these totals or the export yet.')).toBeOnTheScreen();
});

test('the income statement and its export cover more entries than the cached page', async () => {
  const { manager, store } = await createTeam(server);
  for (let index = 0; index < 201; index += 1) await createEntry(manager, store, { amountCents: 100 });
  const device = await launchSignedInApp(server, manager, store);
  await pressControl('Finance');

  await pressControl('Income statement');
  await pressControl('Export month (CSV)');

  expect(await screen.findByLabelText('Expenses: R$ 201.00')).toBeOnTheScreen();
  expect((await waitForSharedFile(device)).text.split('\r\n')).toHaveLength(202);
});

test("the cash flow exports the entries paid in the month, in the user's language", async () => {
  const { manager, store } = await createTeam(server);
  await createEntry(manager, store, { amountCents: 123_456, dueDate: '2026-02-10', paidAt: '2026-03-01' });
  await createEntry(manager, store, { description: 'Em aberto' });
  const device = await launchSignedInApp(server, manager, store, { languageTags: ['pt-BR'] });
  await pressControl('Finanças');
  await pressControl('Fluxo de caixa');

  await pressControl('Exportar mês (CSV)');

  expect(await waitForSharedFile(device)).toEqual({
    fileName: 'fluxo-de-caixa-centro-2026-03.csv',
    mimeType: 'text/csv',
    text:
      '\ufeffLoja;Tipo;Categoria;Descrição;Vencimento;Data do pagamento;Situação;Valor (R$)\r\n' +
      'Centro;Conta a pagar;Aluguel;Aluguel do salão;10/02/2026;01/03/2026;Paga;-1234,56',
  });
});

test("the export marks a cancelled invoice's unpaid bill, and leaves it out of the amount column", async () => {
  const { manager, store } = await createInvoiceTeam(server);
  await convertSummary(manager, store, {}, '2026-03-10');
  await uploadXml(manager, store, buildEventXml(buildInvoiceFields()));
  const device = await launchSignedInApp(server, manager, store);

  await pressControls('Finance', 'Income statement', 'Export month (CSV)');

  expect((await waitForSharedFile(device)).text).toMatch(/;Invoice cancelled \(R\$ 900,00 not counted\);0,00$/);
});

test("an accountant's Home lists the payables without a way to change them", async () => {
  const { owner, store } = await createTeam(server);
  await createEntry(owner, store);

  await launchSignedInApp(server, await addMember(owner, 'accountant', [store]), store);

  expect(await screen.findByText('Aluguel do salão')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /Aluguel|Mark paid|Add payable/ })).toEqual([]);
});
