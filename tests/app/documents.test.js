import { screen, waitFor } from '@testing-library/react-native';
import { buildPdf, createDocument, uploadDocumentFile } from '../../dev/demo/documents';
import { getDownloadDirectory } from '../../src/state/documents/files';
import { downloadDocument, pickDocumentFile } from '../../src/state/documents/thunks';
import { createTeam } from '../support/team';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { launchSignedInApp, pickDateTime, pressControl, pressControls } from './support/ui';

const server = setUpServer();

function setPickedFile({ documentPicker }, content) {
  documentPicker.setNextFiles([{ name: 'laudo.pdf', blob: new globalThis.nodeHost.Blob([content]) }]);
}

test('a PDF that a manager adds offline reaches the server unchanged', async () => {
  const { manager, store } = await createTeam(server);
  const { adapters, session } = await launchSignedInApp(server, manager, store);
  adapters.connectivity.setOnline(false);
  setPickedFile(adapters, buildPdf('Dedetização'));

  await pressControls('More', 'Store documents', 'Add document', 'Choose a file');
  await screen.findByText('PDF attached.');
  await pickDateTime('Valid until', '2026-09-01');
  await pressControl('Save');
  await screen.findByText('Valid until 2026-09-01');
  adapters.connectivity.setOnline(true);
  await waitUntilSynced(session);

  const [{ fileKey }] = (await manager.get('/documents')).items;
  expect(await manager.get(`/document-files/${fileKey}`)).toEqual(buildPdf('Dedetização'));
});

test('a document opens offline once it has been downloaded', async () => {
  const { manager, staff, store } = await createTeam(server);
  await createDocument(manager, store, { name: 'Alvará' });
  const { adapters } = await launchSignedInApp(server, staff, store);
  await pressControls('More', 'Store documents', 'Open: Alvará');
  await screen.findByText('Saved on this phone: opens offline.');
  adapters.connectivity.setOnline(false);

  await pressControl('Open: Alvará');

  await waitFor(() => expect(adapters.sharing.sharedItems[1]).toMatchObject({ fileName: 'Alvará.pdf' }));
});

test("a conflict with a colleague's edit says that the files differ", async () => {
  const { owner, manager, store } = await createTeam(server);
  const document = await createDocument(manager, store, { name: 'Alvará' });
  const { adapters } = await launchSignedInApp(server, manager, store);
  adapters.connectivity.setOnline(false);
  setPickedFile(adapters, buildPdf('Alvará de Marcos'));
  await pressControls('More', 'Store documents', 'Edit: Alvará', 'Choose a file');
  await screen.findByText('PDF attached.');
  await pressControl('Save');
  const fileKey = await uploadDocumentFile(owner, store, buildPdf('Alvará de Olívia'));
  await owner.put(`/documents/${document.id}`, { ...document, fileKey });

  adapters.connectivity.setOnline(true);
  await pressControl(/1 failed to send/);

  expect(await screen.findByText(/The file you chose$/)).toBeOnTheScreen();
});

test("a deleted store's document is not said to open offline", async () => {
  const { owner, store, otherStore } = await createTeam(server);
  await createDocument(owner, otherStore, { name: 'Alvará' });
  await owner.delete(`/stores/${otherStore.id}`);
  await launchSignedInApp(server, owner, store);

  await pressControls('More', 'Stores');
  await screen.findByText('Deleted stores');
  await pressControl('Store documents');

  await screen.findByText('Alvará');
  expect(screen.queryByText(/offline/)).toBeNull();
});

test("a deleted document's download is erased at the next sync", async () => {
  const { manager, staff, store } = await createTeam(server);
  const document = await createDocument(manager, store);
  const device = await createDevice(server);
  const session = await device.signIn(staff);
  await session.reduxStore.dispatch(downloadDocument(document));

  await manager.delete(`/documents/${document.id}`);
  await waitUntilSynced(session);

  const directory = getDownloadDirectory(staff.user.id);
  await waitFor(async () => expect(await device.adapters.photoFiles.listFiles(directory)).toEqual([]));
});

test.each([
  ['document_too_large', `%PDF-${' '.repeat(5 * 1024 * 1024)}`],
  ['invalid_document_file', '<html></html>'],
])('a picked file is rejected with %s before it is queued', async (code, content) => {
  const { manager } = await createTeam(server);
  const device = await createDevice(server);
  const { reduxStore } = await device.signIn(manager);
  setPickedFile(device.adapters, content);

  await expect(reduxStore.dispatch(pickDocumentFile())).rejects.toMatchObject({ code });
});
