// tests/releases/recorders/queueWrites.js has the writes that each release's devices left unsent.
import { screen, waitFor } from '@testing-library/react-native';
import { createApiClient } from '../../dev/server/apiClient';
import { getDatabaseName } from '../../src/database/createDatabase';
import { selectRun } from '../../src/state/checklists/selectors';
import { selectFailedOperations, selectUnsentOperations } from '../../src/state/queue/selectors';
import { resendOperations } from '../../src/state/queue/thunks';
import { readFixture, RELEASE_VERSIONS } from '../support/releases';
import { createUpgradedDevice, startSession } from './support/releases';
import { setUpServer } from './support/server';
import { launchApp, pressControl, pressControls } from './support/ui';

const UPGRADED_AT = '2026-03-02T11:00:00.000Z';

const describeOperation = ({ type, error }) => `${type} ${error?.code}`;
const indexBy = (fieldName, records) => Object.fromEntries(records.map((record) => [record[fieldName], record]));
const listSorted = (fieldName, records) => records.map((record) => record[fieldName]).sort();

describe.each(RELEASE_VERSIONS)('after an upgrade from %s', (version) => {
  const fixtureName = `${version}/devices`;
  const { companies } = readFixture(fixtureName);
  const server = setUpServer({ fixtureName, startTime: UPGRADED_AT });

  describe('while still offline', () => {
    async function createOfflineDevice(scenario, role) {
      const device = await createUpgradedDevice(server, companies[scenario].storageByRole[role]);
      device.adapters.connectivity.setOnline(false);
      return device;
    }

    test('Tasks shows a run with its unsent answer', async () => {
      launchApp(await createOfflineDevice('waiting', 'staff'));

      expect(await screen.findByRole('button', { name: /^Limpeza/ })).toHaveTextContent(/1 of 2/);
    });

    test('a run stays finished when its reading was uploaded before its earlier photo', async () => {
      const { ids, usersByRole } = companies.waiting;
      const device = await createOfflineDevice('waiting', 'staff');
      const connection = await device.adapters.sqlite.openDatabase(getDatabaseName(usersByRole.staff.id));
      await connection.execAsync("DELETE FROM upload_queue WHERE data ->> '$.answer.value' = 3.5");
      await connection.closeAsync();

      const { reduxStore } = await startSession(device);

      const run = selectRun(reduxStore.getState(), ids.runs.Abertura);
      expect(run).toMatchObject({ answeredCount: 2, finishedAt: expect.any(String) });
    });

    test('Unprinted lists an unsent label, and not one that was printed offline', async () => {
      launchApp(await createOfflineDevice('waiting', 'staff'));

      await pressControls('Labels', 'Unprinted 1');

      expect(await screen.findByText('Arroz')).toBeOnTheScreen();
      expect(screen.queryByText('Farofa')).not.toBeOnTheScreen();
    });

    test('a count shows its draft', async () => {
      launchApp(await createOfflineDevice('waiting', 'staff'));

      await pressControls('Inventory', 'Continue count');

      expect(await screen.findByLabelText('Feijão (kg)')).toHaveDisplayValue('4.5');
    });

    test('rejected writes of each area stay failed, with their reason', async () => {
      const { reduxStore } = await startSession(await createOfflineDevice('failed', 'owner'));

      const rejections = selectFailedOperations(reduxStore.getState()).map(describeOperation);

      const recordTypes = ['company', 'schedule', 'product', 'printer', 'supplier', 'financeEntry'];
      expect(rejections).toEqual(expect.arrayContaining(recordTypes.map((type) => `${type}/save forbidden`)));
    });

    test('a full disk postpones the upgrade until there is space', async () => {
      const device = await createOfflineDevice('waiting', 'staff');
      device.adapters.sqlite.setDiskFull(true);
      launchApp(device);
      await screen.findByText(/free up/i);
      device.adapters.crashReporter.recordedErrors.splice(0);

      device.adapters.sqlite.setDiskFull(false);
      await pressControl('Try again');

      expect(await screen.findByRole('button', { name: /^Limpeza/ })).toHaveTextContent(/1 of 2/);
      expect(await device.adapters.photoFiles.listFiles('photos')).toHaveLength(2);
    });
  });

  test('a count shows its draft to a user who had signed out', async () => {
    const { usersByRole, storageByRole } = companies.signedOut;
    const device = await createUpgradedDevice(server, storageByRole.staff);
    await device.signIn({ user: usersByRole.staff });
    launchApp(device);

    await pressControls('Inventory', 'Continue count');

    expect(await screen.findByLabelText('Feijão (kg)')).toHaveDisplayValue('4.5');
  });

  describe.each(['waiting', 'failed', 'signedOut'])(
    'once the %s devices have sent their writes, the server has',
    (scenario) => {
      const { ownerToken, ids, usersByRole, storageByRole } = companies[scenario];
      const fetchBody = (path) => createApiClient(server.apiUrl, ownerToken).get(path);
      const fetchItems = async (path) => (await fetchBody(path)).items;
      const fetchStoreItems = (pathname) => fetchItems(`${pathname}?store=${ids.store}`);

      async function uploadQueue(role, expectedRejections) {
        const device = await createUpgradedDevice(server, storageByRole[role]);
        if (scenario === 'signedOut') await device.signIn({ user: usersByRole[role] });
        const { dispatch, getState } = (await startSession(device)).reduxStore;
        await dispatch(resendOperations(selectFailedOperations(getState())));
        await waitFor(() =>
          expect(selectUnsentOperations(getState()).map(describeOperation)).toEqual(expectedRejections),
        );
        await device.kill();
      }

      beforeAll(async () => {
        await server.setTime(UPGRADED_AT);
        await uploadQueue('staff', []);
        await uploadQueue('owner', ['store/save stale_edit']);
      });

      test('a run with its answers, finished at the time of the tap', async () => {
        const run = await fetchBody(`/runs/${ids.runs.Abertura}`);

        expect(run).toMatchObject({ status: 'done', finishedAt: expect.stringMatching(/^2026-03-02T10:10/) });
        expect(run.answers).toMatchObject([{ byUserName: 'Ana Souza' }, { value: 3.5, lat: -23.5503 }]);
      });

      test('the finish of a run whose answers it already had', async () => {
        expect(await fetchBody(`/runs/${ids.runs.Temperaturas}`)).toMatchObject({
          status: 'done',
          answers: [{ value: 9 }],
        });
      });

      test('the answer that was waiting for a position', async () => {
        expect(await fetchBody(`/runs/${ids.runs.Limpeza}`)).toMatchObject({
          finishedAt: null,
          answers: [{ lat: null }],
        });
      });

      test('the unscheduled run', async () => {
        const runs = indexBy('name', await fetchItems(`/runs?store=${ids.store}&include=answers`));

        expect(runs.Recebimento.answers).toMatchObject([{ value: 2 }]);
      });

      test.each(['Abertura', 'Limpeza'])('the bytes of the photo of %s', async (runName) => {
        const [{ photoKey, byUserId }] = (await fetchBody(`/runs/${ids.runs[runName]}`)).answers;

        const bytes = await fetchBody(`/media/${photoKey}`);

        const storedDataUri = storageByRole.staff[`document/photos/${byUserId}/${photoKey}.jpg`];
        expect(`data:image/jpeg;base64,${bytes.toString('base64')}`).toBe(storedDataUri);
      });

      test("the alert's resolution", async () => {
        const alerts = await fetchItems(`/alerts?store=${ids.store}&status=resolved`);

        expect(alerts).toMatchObject([{ resolutionNote: 'Porta fechada' }]);
      });

      test('the read notification', async () => {
        expect(indexBy('type', await fetchItems('/notifications')).out_of_range.readAt).toEqual(expect.any(String));
      });

      test("the owner's language", async () => {
        expect((await fetchBody('/me')).user.locale).toBe('en');
      });

      test("the company's name", async () => {
        expect(await fetchItems('/companies')).toMatchObject([{ name: 'Edited' }]);
      });

      test("a store's edit, and neither of two stale edits of another", async () => {
        expect(listSorted('name', await fetchItems('/stores'))).toEqual(['Edited', 'Edited elsewhere']);
      });

      test('the created, edited and deleted templates', async () => {
        const names = listSorted('name', await fetchItems(`/templates?company=${ids.company}`));

        expect(names).toEqual(['Abertura', 'Created', 'Edited twice', 'Limpeza', 'Recebimento', 'Temperaturas']);
      });

      test('the created, edited and deleted schedules', async () => {
        const startTimes = listSorted('startTime', await fetchStoreItems('/schedules'));

        expect(startTimes).toEqual(['07:05', '07:05', '07:05', '09:00', '10:00', '11:00']);
      });

      test.each([
        ['products', ['Arroz', 'Created', 'Edited', 'Feijão']],
        ['printers', ['Created', 'Edited']],
        ['suppliers', ['Atacado', 'Created', 'Edited']],
      ])('the created, edited and deleted %s', async (collectionName, expectedNames) => {
        expect(listSorted('name', await fetchStoreItems(`/${collectionName}`))).toEqual(expectedNames);
      });

      test.each([
        ['store', { targetStock: 77, shelfLifeMinutes: 720 }],
        ['branch', { targetStock: 10, shelfLifeMinutes: 4320 }],
      ])("the %s's product values", async (storeKey, expectedValues) => {
        expect(indexBy('name', await fetchItems(`/products?store=${ids[storeKey]}`))).toMatchObject({
          Created: { storageShelfLives: { chilled: 1440, frozen: 43_200 } },
          Edited: { shelfLifeMinutes: 2880 },
          Feijão: expectedValues,
        });
      });

      test('the created, printed and discarded labels', async () => {
        expect(indexBy('productName', await fetchStoreItems('/labels'))).toMatchObject({
          Arroz: { printed: false, preparerName: 'Ana Souza', expiresAt: '2026-03-05T10:10:00.000Z' },
          Created: { productId: expect.any(String) },
          Farofa: { printed: true },
          Vinagrete: { discardedCount: 2 },
        });
      });

      test("the company's and the store's prices", async () => {
        const { prices } = indexBy('name', await fetchStoreItems('/suppliers')).Atacado;

        expect(indexBy('priceCents', prices)).toMatchObject({ 950: { storeId: null }, 850: { storeId: ids.store } });
      });

      test('the submitted and reopened counts', async () => {
        expect(indexBy('weekStart', await fetchStoreItems('/inventory-counts'))).toMatchObject({
          '2026-02-02': { status: 'submitted', lines: [{ qty: 6 }] },
          '2026-02-09': { status: 'submitted', lines: [{ qty: 7.25 }] },
          '2026-02-16': { status: 'draft', lines: [{ qty: 1 }] },
        });
      });

      test('the ordered shopping list', async () => {
        const lists = indexBy('weekStart', await fetchStoreItems('/shopping-lists'));

        expect(lists['2026-02-23']).toMatchObject({ status: 'ordered', lines: [{ qty: 12 }] });
      });

      test('the created, settled and deleted entries', async () => {
        const entries = (await fetchStoreItems('/finance/entries')).filter(({ invoiceId }) => !invoiceId);

        expect(Object.fromEntries(entries.map(({ description, paidAt }) => [description, paidAt]))).toEqual({
          Created: null,
          Edited: '2026-03-02',
        });
      });

      test("the converted invoice's payables", async () => {
        const payables = (await fetchStoreItems('/finance/entries')).filter(({ invoiceId }) => invoiceId);

        expect(listSorted('amountCents', payables)).toEqual([29_999, 30_000, 30_001]);
      });

      test('the confirmed invoice', async () => {
        expect(indexBy('issuerName', await fetchStoreItems('/invoices')).Confirmed.confirmedReasons).toEqual([
          'return',
        ]);
      });

      test('the moved invoice', async () => {
        expect(await fetchItems(`/invoices?store=${ids.branch}`)).toMatchObject([{ issuerName: 'Moved' }]);
      });
    },
  );
});
