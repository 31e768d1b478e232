import { screen, waitFor } from '@testing-library/react-native';
import { addMember, createCompany, createStore, signUpUnconfirmedUser, signUpUser } from '../../dev/demo/accounts';
import { createSchedule, createTemplate } from '../../dev/demo/checklists';
import { createInvite, listMembers } from '../support/members';
import { createTeam } from '../support/team';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { fillField, launchApp, launchSignedInApp, pressControl, pressControls } from './support/ui';

const CODE_PATTERN = /[A-Z\d]{5}-[A-Z\d]{5}/;

const server = setUpServer();

async function openMembers(person, store) {
  const device = await launchSignedInApp(server, person, store);
  await pressControl('More');
  await pressControl('Members');
  await screen.findByText('Ana Souza');
  return device;
}

async function acceptSharedCode(device) {
  await pressControl('Share');
  const [code] = device.adapters.sharing.sharedItems[0].text.match(CODE_PATTERN);
  return (await signUpUser(server.apiUrl)).post('/invites/accept', { code });
}

test('a manager invites staff and shares a working code', async () => {
  const { manager, store } = await createTeam(server);
  const device = await openMembers(manager, store);

  await pressControl('Invite member');
  await fillField('E-mail', 'bia@example.com');
  await pressControl('Send invite');

  expect(await acceptSharedCode(device)).toMatchObject({ role: 'staff', storeIds: [store.id] });
});

test('the stores field shows how many stores are selected', async () => {
  const { owner, store } = await createTeam(server);
  await openMembers(owner, store);

  await pressControls('Invite member', 'Stores', 'Manaus', 'Done');

  expect(await screen.findByText('(2)')).toBeOnTheScreen();
});

test("inviting a member's e-mail address shows that they have joined", async () => {
  const { owner, staff, store } = await createTeam(server);
  await openMembers(owner, store);

  await pressControl('Invite member');
  await fillField('E-mail', staff.user.email.toUpperCase());
  await pressControl('Send invite');

  expect(await screen.findByText(/This person is already a member/)).toBeOnTheScreen();
});

test('resending an invite shows a working code', async () => {
  const { owner, store } = await createTeam(server);
  const invite = await createInvite(owner, [store]);
  const device = await openMembers(owner, store);

  await pressControl('bia@example.com');
  await pressControl('Resend invite');

  expect(await acceptSharedCode(device)).toMatchObject({ id: invite.id, status: 'active' });
});

test('an invite is revoked after a confirmation', async () => {
  const { owner, company, store } = await createTeam(server);
  await createInvite(owner, [store]);
  await openMembers(owner, store);

  await pressControl('bia@example.com');
  await pressControl('Revoke invite');
  await pressControl('Revoke');

  await waitFor(() => expect(screen.queryByText('Invites')).not.toBeOnTheScreen());
  expect(await listMembers(owner, company)).toHaveLength(3);
});

test("an owner changes a member's role and stores", async () => {
  const { owner, store } = await createTeam(server);
  await openMembers(owner, store);

  await pressControl('Ana Souza');
  await pressControl('Change role or stores');
  await pressControl('Manager');
  await pressControl('Stores');
  await pressControl('Manaus');
  await pressControl('Done');
  await pressControl('Save');

  expect(await screen.findByText('Manager · 2 stores: Centro, Manaus')).toBeOnTheScreen();
});

test('removing a member gives their schedules to the chosen person', async () => {
  const { owner, manager, staff, company, store } = await createTeam(server);
  await createSchedule(owner, await createTemplate(owner, company.id), store, { assigneeId: staff.user.id });
  await openMembers(owner, store);

  await pressControl('Ana Souza');
  await pressControl('Remove member');
  await pressControl('Who takes over');
  await pressControl('Marcos Lima');
  await pressControl('Remove');

  await screen.findByLabelText('Invite member');
  expect((await owner.get(`/schedules?store=${store.id}`)).items[0].assigneeId).toBe(manager.user.id);
});

async function demoteSelf() {
  await pressControl('Olívia Prado (you)');
  await pressControl('Change role or stores');
  await pressControl('Staff');
  await pressControl('Save');
  await pressControl('Confirm');
}

test('the last owner is told to hand over ownership first', async () => {
  const { owner, store } = await createTeam(server);
  await openMembers(owner, store);

  await demoteSelf();

  expect(await screen.findByText('Grupo Tempero needs an owner. Make someone else an owner first.')).toBeOnTheScreen();
});

test('an owner who becomes staff returns to the staff Home', async () => {
  const { owner, store } = await createTeam(server);
  await addMember(owner, 'owner', [store], { name: 'Rui Prado' });
  await openMembers(owner, store);

  await demoteSelf();

  expect(await screen.findByRole('tab', { name: 'Tasks' })).toBeOnTheScreen();
});

test('an owner with an unconfirmed address is told that the invite was not e-mailed', async () => {
  const owner = await signUpUnconfirmedUser(server.apiUrl);
  await launchSignedInApp(server, owner, await createStore(owner, await createCompany(owner)));
  await pressControls('More', 'Members', 'Invite member');

  await fillField('E-mail', 'bia@example.com');
  await pressControl('Send invite');

  expect(await screen.findByText('No e-mail was sent')).toBeOnTheScreen();
});

test('a removed member who rejoins on their old session is asked to sign in again', async () => {
  const { owner, staff, store } = await createTeam(server);
  const device = await createDevice(server);
  await device.signIn(staff);
  await owner.delete(`/members/${staff.member.id}`);
  launchApp(device);
  await pressControl('Enter invite code');

  await fillField('Invite code', (await createInvite(owner, [store])).code);
  await pressControl('Join team');

  await screen.findByText(/^You are back on the team/);
  expect(await screen.findByText('Sign in to your account')).toBeOnTheScreen();
});
