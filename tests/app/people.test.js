import { buildSignInQrText, formatOneTimeCode } from '@prumo/domain/accounts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addMember, createCodeMember, reportDevice, signInWithCode } from '../../dev/demo/accounts';
import { NUMBER_TASK } from '../../dev/demo/checklists';
import { createLabel } from '../../dev/demo/labels';
import { createScheduledChecklist } from '../support/checklists';
import { createTeam } from '../support/team';
import { openSetting, typePin } from './support/accounts';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { fillField, launchApp, launchSignedInApp, pressControl, pressControls } from './support/ui';

const CODE_PATTERN = /[A-Z2-9]{5}-[A-Z2-9]{5}/;
const server = setUpServer();

const listTabNames = () => screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);

async function openCodeForm() {
  const team = await createTeam(server);
  const member = await createCodeMember(team.manager, [team.store]);
  const device = await createDevice(server);
  launchApp(device);
  await pressControl('Sign in with a code');
  return { ...team, member, device };
}

async function choosePin(pin) {
  await screen.findByText('Choose a 4-digit PIN');
  await typePin(pin);
  await typePin(pin);
}

async function submitCode({ code }) {
  await fillField('Sign-in code', formatOneTimeCode(code).toLowerCase());
  await pressControl('Sign in');
}

describe('staff without an e-mail address', () => {
  test('a manager adds one by name and sees a code that signs them in', async () => {
    const { manager, store } = await createTeam(server);
    await launchSignedInApp(server, manager, store);

    await pressControls('More', 'Members', 'Add without e-mail');
    await fillField('Name', 'Rita Alves');
    await pressControl('Add and show code');

    const code = (await screen.findByText(CODE_PATTERN)).props.children;
    expect((await signInWithCode(server.apiUrl, code)).user.name).toBe('Rita Alves');
  });

  test('the shared sheet has an escaped name and a working code for each one who is not signed in', async () => {
    const { manager, store } = await createTeam(server);
    await createCodeMember(manager, [store], { name: 'Rita <b>' });
    await signInWithCode(server.apiUrl, (await createCodeMember(manager, [store])).code);
    const { sharedItems } = (await launchSignedInApp(server, manager, store)).adapters.sharing;

    await pressControls('More', 'Members', 'Sign-in codes', 'Share 1 code');

    await waitFor(() => expect(sharedItems).toHaveLength(1));
    const [{ html }] = sharedItems;
    expect(html.match(/<h2>.*<\/h2>/g)).toEqual(['<h2>Rita &lt;b&gt;</h2>']);
    expect((await signInWithCode(server.apiUrl, html.match(CODE_PATTERN)[0])).user.name).toBe('Rita <b>');
  });

  test('a manager adds a removed one back and sees a code for the same account', async () => {
    const { manager, store } = await createTeam(server);
    const member = await createCodeMember(manager, [store]);
    await manager.delete(`/members/${member.id}`);
    await launchSignedInApp(server, manager, store);

    await pressControls('More', 'Members', /^José Ferreira/, 'Add back');

    const code = (await screen.findByText(CODE_PATTERN)).props.children;
    expect((await signInWithCode(server.apiUrl, code)).user.id).toBe(member.userId);
  });

  test('one scans their code, chooses a PIN and reaches Home', async () => {
    const { member, device } = await openCodeForm();
    await pressControl('Scan QR code');
    await screen.findByText(/^Point the camera/);

    act(() => device.adapters.camera.showQrCode(buildSignInQrText(member.code)));
    await choosePin('1234');

    expect(await screen.findByText(/^José · /)).toBeOnTheScreen();
  });

  test('one who forgot their PIN chooses another with a new code', async () => {
    const { manager, member, device } = await openCodeForm();
    await submitCode(member);
    await choosePin('1234');
    await device.kill();
    launchApp(device);

    await pressControls('José Ferreira', 'I forgot my PIN');
    await submitCode(await manager.post(`/members/${member.id}/sign-in-code`));
    await choosePin('5678');

    expect(await screen.findByText(/^José · /)).toBeOnTheScreen();
  });

  test('one deletes their account with their PIN', async () => {
    await submitCode((await openCodeForm()).member);
    await choosePin('1234');

    await openSetting('Delete my account and data');
    await typePin('1234');
    await pressControls('Delete my account', 'Delete permanently');

    expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
  });
});

describe('roles', () => {
  test("an accountant's Home has only Finance and More", async () => {
    const { owner, store } = await createTeam(server);

    await launchSignedInApp(server, await addMember(owner, 'accountant', [store]), store);

    expect(listTabNames()).toEqual(['Finance', 'More']);
  });

  test("an auditor's Home opens a corrective action without a way to change it", async () => {
    const { owner, staff, store, runId, buildFirstAnswer } = await createScheduledChecklist(server);
    await staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 9 })] });

    await launchSignedInApp(server, await addMember(owner, 'auditor', [store]), store);

    await screen.findAllByText(new RegExp(NUMBER_TASK.title));
    expect(listTabNames()).toEqual(['Today', 'Labels', 'More']);
    await pressControl('1 alert: 9 °C');
    await screen.findByText('What happened');
    expect(screen.queryByLabelText(/^(Assign|Add comment|Close action)$/)).not.toBeOnTheScreen();
  });

  test('an auditor opens a label without a way to mark or reprint it', async () => {
    const { owner, staff, store } = await createTeam(server);
    const { productName } = await createLabel(staff, store, { lot: 'L0412' });
    await launchSignedInApp(server, await addMember(owner, 'auditor', [store]), store);

    await pressControls('Labels', 'Recent', new RegExp(`^${productName}`));

    await screen.findAllByText(/L0412/);
    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual(['Back']);
  });

  test('an auditor opens a checklist that is scheduled for auditors', async () => {
    const { owner, store, template } = await createScheduledChecklist(server, { assigneeRole: 'auditor' });
    await launchSignedInApp(server, await addMember(owner, 'auditor', [store]), store);

    await pressControls('My tasks', template.name);

    expect(await screen.findByText(NUMBER_TASK.title)).toBeOnTheScreen();
  });
});

describe('devices', () => {
  test("a device's two accounts appear to an owner as one device with its model", async () => {
    const { owner, manager, staff, store } = await createTeam(server);
    const device = await createDevice(server);
    await device.signIn(staff);
    await device.kill();

    await device.signIn(manager);

    const { items } = await owner.get(`/devices?store=${store.id}`);
    expect(items.filter(({ model }) => model === 'moto g24').map(({ members }) => members.length)).toEqual([2]);
  });

  test("a manager ends a lost device's access", async () => {
    const { manager, staff, store } = await createTeam(server);
    await reportDevice(staff, { deviceModel: 'Galaxy A04' });
    await launchSignedInApp(server, manager, store);

    await pressControls('More', 'Phones', 'End access of Galaxy A04', 'End access');

    await screen.findByText("The phone's access was ended.");
    expect((await staff.send('GET', '/me')).status).toBe(401);
  });

  test("Today says since when the store's devices have not synced", async () => {
    const { manager, store } = await createTeam(server);
    await server.setTime('2026-03-02T14:00:00Z');

    await launchSignedInApp(server, manager, store);

    expect(await screen.findByText(/^No staff phone at Centro has synced since .*07:00/)).toBeOnTheScreen();
  });

  test('Today stops reporting the silent devices of a store that is closed for the day', async () => {
    const { manager, store } = await createTeam(server);
    await server.setTime('2026-03-02T14:00:00Z');
    const device = await launchSignedInApp(server, manager, store);
    await screen.findByText(/^No staff phone at Centro/);

    await manager.put(`/stores/${store.id}`, { closedDates: ['2026-03-02'] });
    await waitUntilSynced(device.session);

    await waitFor(() => expect(screen.queryByText(/^No staff phone at Centro/)).not.toBeOnTheScreen());
  });
});
