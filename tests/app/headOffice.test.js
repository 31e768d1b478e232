import { STARTER_TEMPLATES } from '@prumo/domain/checklists';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMember, createCompany, createStore, DEMO_PASSWORD } from '../../dev/demo/accounts';
import { createSchedule, createTemplate } from '../../dev/demo/checklists';
import { createEntry } from '../../dev/demo/finance';
import { buildMembersCsv, buildProductsCsv } from '../../dev/demo/imports';
import { createProduct } from '../../dev/demo/inventory';
import { selectRecords } from '../../src/state/records/selectors';
import { createTeam } from '../support/team';
import { chooseImportFile } from './support/imports';
import { waitForPendingTimes } from './support/notifications';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { fillField, launchApp, launchSignedInApp, pressControl, pressControls } from './support/ui';

const server = setUpServer();

async function launchOwnerApp(prepareTeam) {
  const team = await createTeam(server);
  await prepareTeam?.(team);
  return { ...team, device: await launchSignedInApp(server, team.owner, team.store) };
}

async function restartApp(device) {
  await device.kill();
  launchApp(device);
}

describe('import and export', () => {
  async function openImport(prepareTeam) {
    const team = await launchOwnerApp(prepareTeam);
    await pressControls('More', 'Import and export');
    return team;
  }

  test('the preview shows a change with both values', async () => {
    const { device } = await openImport(({ owner, company }) =>
      createProduct(owner, company, { name: 'Sal', unit: 'kg', minStock: 0, targetStock: 4 }),
    );

    await chooseImportFile(device, 'Produto;Unidade;Loja;Estoque ideal\nSal;kg;Manaus;6');

    expect(await screen.findByText(/^Manaus · Target.*: 4 → 6$/)).toBeOnTheScreen();
  });

  test('a file with an error shows its row and column, and cannot be imported', async () => {
    const { device } = await openImport();

    await chooseImportFile(device, 'Produto;Unidade;Validade\nSal;kg;\nArroz;kg;3');

    expect(await screen.findByText('Row 3 · Validade')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Import')).not.toBeOnTheScreen();
  });

  test('an import that fails offline can be sent again', async () => {
    const { device } = await openImport();
    await chooseImportFile(device, 'Produto;Unidade\nSal;kg');
    await screen.findByText('1 new product');
    device.adapters.connectivity.setOnline(false);
    await pressControl('Import');
    await screen.findByText(/Importing again duplicates nothing/);

    device.adapters.connectivity.setOnline(true);
    await pressControl('Import');

    expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  });

  test('the shared export is a file that the import reads', async () => {
    const { device } = await openImport(({ owner, company }) => createProduct(owner, company));
    const { sharedItems } = device.adapters.sharing;
    await pressControl('Export spreadsheet');
    await waitFor(() => expect(sharedItems).toMatchObject([{ fileName: 'Products.xlsx' }]));

    await chooseImportFile(device, sharedItems[0].bytes);

    expect(await screen.findByText('1 unchanged product')).toBeOnTheScreen();
  });
});

describe('the choice of store', () => {
  const addManausBill = ({ owner, otherStore }) => createEntry(owner, otherStore, { description: 'Luz de Manaus' });

  test('"All stores" stays chosen in another tab after a restart', async () => {
    const { device } = await launchOwnerApp(addManausBill);
    await pressControl('Switch store');
    await screen.findByText('Current store');
    await pressControl('All stores');
    await waitFor(() => expect(screen.queryByText('Current store')).not.toBeOnTheScreen());

    await restartApp(device);
    await pressControl('Finance');

    expect(await screen.findByText('Luz de Manaus')).toBeOnTheScreen();
  });

  test('a single store stays chosen in Today after a restart', async () => {
    const { device } = await launchOwnerApp();
    await pressControl('Switch store');
    await screen.findByText('Current store');
    await pressControl('Manaus');
    await screen.findByText('Connect the printer of Manaus');

    await restartApp(device);

    await screen.findByText('Connect the printer of Manaus');
    expect(screen.queryByText('All stores')).not.toBeOnTheScreen();
  });

  test("another store's notification says so, and offers the way back", async () => {
    const { device } = await launchOwnerApp(addManausBill);
    const [reminder] = await waitForPendingTimes(device, 'bill_due', ['03-09T12:00', '03-10T12:00']);

    device.adapters.pushGateway.tapNotification(reminder);
    await screen.findByText('Luz de Manaus');
    await pressControl('A notification opened Manaus. Back to Centro');

    await waitFor(() => expect(screen.getByLabelText('Switch store')).toHaveAccessibilityValue({ text: 'Centro' }));
  });
});

describe('History over two companies', () => {
  async function openHistory() {
    await launchOwnerApp(async ({ owner }) => {
      const company = await createCompany(owner, { name: 'Bar do Zé' });
      const store = await createStore(owner, company, { name: 'Centro' });
      await addMember(owner, 'staff', [store], { name: 'Zeca Dias' });
      await createSchedule(owner, await createTemplate(owner, company.id), store);
      await server.setTime('2026-03-02T12:00:00-03:00');
    });
    await pressControl('History');
  }

  test("names each run's company", async () => {
    await openHistory();

    expect(await screen.findByText('Centro (Bar do Zé)')).toBeOnTheScreen();
  });

  test('filters by the people of both', async () => {
    await openHistory();

    await pressControl('Person');

    expect(await screen.findByLabelText('Zeca Dias')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ana Souza')).toBeOnTheScreen();
  });
});

describe('set-up', () => {
  const STORE_NAMES = ['Centro', 'Praia', 'Moema', 'Lapa', 'Mooca', 'Saúde'];
  const FIRST_SHIFT_TIMEOUT_MS = 240_000;

  async function createAccountAndStores() {
    await pressControl('Create account');
    await fillField('Name', 'Olívia Prado');
    await fillField('E-mail', 'first-shift@example.com');
    await fillField('Password', DEMO_PASSWORD);
    await pressControls('Create account', 'Create company');
    await fillField('Company name', 'Grupo Tempero');
    await fillField('CNPJ', '11.222.333/0001-81');
    await pressControl('Create company');
    await fillField('Store name', STORE_NAMES[0]);
    await pressControls('Create store', 'Add your other stores');
    for (const name of STORE_NAMES.slice(1)) {
      await pressControl('Create store');
      await fillField('Store name', name);
      await pressControl('Create store');
      await screen.findByLabelText('Search stores');
    }
    await pressControl('Back');
  }

  async function importTeamAndProducts(device) {
    await pressControls('Add or import your team', 'Import and export');
    await chooseImportFile(device, buildMembersCsv({ rowCount: 70, storeNames: STORE_NAMES }));
    await pressControls('Import', 'Sign-in codes', /^Share 64/);
    await waitFor(() => expect(device.adapters.sharing.sharedItems).toHaveLength(1));
    await pressControls('Back', 'Back', 'Add or import your products', 'Import and export');
    await chooseImportFile(device, buildProductsCsv({ rowCount: 700, storeNames: STORE_NAMES }));
    await pressControls('Import', 'Done', 'Back');
  }

  async function scheduleChecklists() {
    await pressControl('Set up your first checklist');
    for (const { name } of STARTER_TEMPLATES.slice(0, 3)) {
      await pressControls('Add template', name, 'Save', `Schedule ${name}`);
      fireEvent.press(await screen.findByText('Every store'));
      await pressControl('Save');
      await screen.findByLabelText('Add template');
    }
    await pressControl('Back');
  }

  async function connectPrinters() {
    for (const name of STORE_NAMES) {
      await pressControl('Switch store');
      await screen.findByText('Current store');
      await pressControls(name, `Connect the printer of ${name}`, 'Add printer', 'Model', 'TSC');
      await fillField('Name', 'Cozinha');
      await fillField('IP address', '192.0.2.50');
      await pressControl('Save');
      await screen.findByText('In use on this phone');
      await pressControl('Back');
    }
  }

  test('a dismissed step stays hidden after a restart', async () => {
    const { device } = await launchOwnerApp();
    await pressControl('Dismiss: Add or import your products');
    await waitFor(() => expect(screen.queryByText('Add or import your products')).not.toBeOnTheScreen());

    await restartApp(device);

    await screen.findByText('Set up your first checklist');
    expect(screen.queryByText('Add or import your products')).not.toBeOnTheScreen();
  });

  test(
    'a new owner who follows the steps readies six stores in under 300 taps',
    async () => {
      const pressSpy = jest.spyOn(fireEvent, 'press');
      const typingSpy = jest.spyOn(fireEvent, 'changeText');
      const device = await createDevice(server);
      launchApp(device);

      await createAccountAndStores();
      await importTeamAndProducts(device);
      await scheduleChecklists();
      await connectPrinters();

      const { deviceStore, sessions } = await device.startRuntime();
      const session = sessions.get(deviceStore.getState().accounts[0].userId);
      await waitUntilSynced(session);
      const countRecords = (type) => selectRecords(session.reduxStore.getState(), type).length;
      expect(['store', 'member', 'product', 'supplierPrice', 'schedule', 'printer'].map(countRecords)).toEqual([
        6, 71, 350, 700, 18, 6,
      ]);
      expect(screen.queryByText('First steps')).not.toBeOnTheScreen();
      // Each typed field takes one tap to focus.
      expect(pressSpy.mock.calls.length + typingSpy.mock.calls.length).toBeLessThan(300);
    },
    FIRST_SHIFT_TIMEOUT_MS,
  );
});
