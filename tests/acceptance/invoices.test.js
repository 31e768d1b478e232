import { screen } from '@testing-library/react-native';
import { uploadCertificate } from '../../dev/demo/invoices';
import { setUpServer } from '../app/support/server';
import { launchSignedInApp, pressControl } from '../app/support/ui';
import { createInvoiceTeam, listInvoices } from '../support/invoiceTeam';

const server = setUpServer();

test('acceptance 10: an access key that is fetched twice gives one invoice', async () => {
  const { owner, manager, company, store } = await createInvoiceTeam(server);
  await uploadCertificate(owner, company);
  // The fake source delivers this supplier's invoice as a summary, and then twice in full.
  const issuerName = 'Laticínios Serra Azul Ltda';

  await server.runJobs();
  await launchSignedInApp(server, manager, store);
  await pressControl('Finance');
  await pressControl('Invoices');

  expect(await screen.findAllByText(issuerName)).toHaveLength(1);
  expect((await listInvoices(owner, store)).filter((invoice) => invoice.issuerName === issuerName)).toHaveLength(1);
});
