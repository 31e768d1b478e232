import { screen } from '@testing-library/react-native';
import { createCodeMember, reportDevice, signInAgain } from '../../dev/demo/accounts';
import { PHOTO_TASK } from '../../dev/demo/checklists';
import { finishRun } from '../../src/state/checklists/runThunks';
import { selectRun } from '../../src/state/checklists/selectors';
import { syncRecords } from '../../src/state/sync/thunks';
import { createScheduledChecklist } from '../support/checklists';
import { createInvite, setAccess } from '../support/members';
import { createTeam } from '../support/team';
import answerWithPhoto from './support/answerWithPhoto';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitForRejections, waitUntilSynced } from './support/sync';
import { launchApp, launchSignedInApp, pressControls } from './support/ui';

const UNSENT_WARNING = 'A phone used by Ana Souza (moto e22) has 2 unsent items.';

const server = setUpServer();

describe('before a member or a store loses access', () => {
  async function launchOwnerApp({ owner, store }, ...controlNames) {
    await launchSignedInApp(server, owner, store);
    await pressControls('More', ...controlNames);
  }

  test('the removal screen names a device that reports unsent items', async () => {
    const team = await createTeam(server);
    await reportDevice(team.staff, { unsentCount: 2 });

    await launchOwnerApp(team, 'Members', 'Ana Souza', 'Remove member');

    expect(await screen.findByText(UNSENT_WARNING)).toBeOnTheScreen();
  });

  test('the removal screen names a device of another store on which the member left unsent items', async () => {
    const team = await createTeam(server);
    const cook = await createCodeMember(team.owner, [team.otherStore]);
    await reportDevice(team.staff, { signedOutUnsent: `${cook.userId}:1` });

    await launchOwnerApp(team, 'Members', /^José Ferreira/, 'Remove member');

    expect(await screen.findByText(/Ana Souza, José Ferreira \(moto e22\) has 1 unsent item\.$/)).toBeOnTheScreen();
  });

  test("the removal screen says since when the member's device has not synced", async () => {
    const team = await createTeam(server);
    await server.setTime('2026-03-02T14:00:00Z');

    await launchOwnerApp(team, 'Members', 'Ana Souza', 'Remove member');

    expect(
      await screen.findByText(/^A phone used by Ana Souza .* has not synced since 2026-03-02 07:00/),
    ).toBeOnTheScreen();
  });

  test('a change that takes checklists away from a member names a device with unsent items', async () => {
    const team = await createTeam(server);
    await reportDevice(team.staff, { unsentCount: 2 });

    await launchOwnerApp(team, 'Members', 'Ana Souza', 'Change role or stores', 'Accountant');

    expect(await screen.findByText(UNSENT_WARNING)).toBeOnTheScreen();
  });

  test("a store's deletion sheet names a device with unsent items", async () => {
    const team = await createTeam(server);
    await setAccess(team.owner, team.staff.member, 'staff', [team.otherStore]);
    await reportDevice(team.staff, { unsentCount: 2 });

    await launchOwnerApp(team, 'Stores', 'Manaus', 'Delete store');

    expect(await screen.findByText(UNSENT_WARNING)).toBeOnTheScreen();
  });

  test('a device with unsent items is named before one that is only silent', async () => {
    const team = await createTeam(server);
    // The server orders devices by id.
    await reportDevice(team.staff, { deviceId: 'ffffffff-ffff-4fff-bfff-ffffffffffff', unsentCount: 2 });
    await signInAgain(team.staff);
    await server.setTime('2026-03-02T14:00:00Z');

    await launchOwnerApp(team, 'Members', 'Ana Souza', 'Remove member');

    expect(await screen.findByText(/has 2 unsent items\..*has not synced since/s)).toBeOnTheScreen();
  });
});

describe("a removed member's unsent run", () => {
  /** The member finishes a run offline and is removed. Their device reconnects, syncs and is closed. */
  async function setUpRemovedMember() {
    const checklist = await createScheduledChecklist(server, { tasks: [PHOTO_TASK] });
    const { owner, staff, runId } = checklist;
    const device = await createDevice(server);
    const session = await device.signIn(staff);
    const { dispatch, getState } = session.reduxStore;
    device.adapters.connectivity.setOnline(false);
    const photoKey = await answerWithPhoto(session, runId);
    await dispatch(finishRun(selectRun(getState(), runId)));
    await owner.delete(`/members/${staff.member.id}`);
    device.adapters.connectivity.setOnline(true);
    await waitForRejections(session, ['forbidden', 'forbidden']);
    await dispatch(syncRecords());
    await device.kill();
    return { ...checklist, device, photoKey };
  }

  test('is listed with its photo after a restart', async () => {
    const { device } = await setUpRemovedMember();

    launchApp(device);
    await pressControls(/1 failed to send/);

    expect(await screen.findByText(/1 photo$/)).toBeOnTheScreen();
  });

  test('is stored with its photo by Resend once they are back', async () => {
    const { device, owner, staff, store, runId, photoKey } = await setUpRemovedMember();
    await staff.post('/invites/accept', { code: (await createInvite(owner, [store])).code });
    const session = await device.signIn(staff);

    launchApp(device);
    await pressControls(/1 failed to send/, 'Resend');

    await waitUntilSynced(session);
    expect(await owner.get(`/runs/${runId}`)).toMatchObject({ status: 'done', answers: [{ photoKey }] });
  });
});
