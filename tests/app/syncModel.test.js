// MODEL_SEED and MODEL_ROUND_COUNT scale this test. The seed fixes what is drawn, not the order of concurrent requests.
import { MINUTE_MS } from '@prumo/domain/time';
import { definitionsByType } from '../../src/state/features';
import AREAS from './model/commands';
import createWorld, { signInAccount } from './model/createWorld';
import EVENTS from './model/events';
import {
  expectIncrementalChangesToEqualFullOnes,
  expectNoEditToOverwriteUnseenEdit,
  expectNoWriteToVanish,
  expectDevicesToEqualDownloads,
  expectWritesToBeStoredOnce,
  waitUntilIdle,
} from './model/invariants';
import runCommand from './model/runCommand';
import trackOutcomes from './model/trackOutcomes';
import { setUpServer } from './support/server';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const ROUND_COUNT = Number(process.env.MODEL_ROUND_COUNT ?? 1);
const STEP_COUNT = 60;
const COMMANDS = AREAS.flatMap((area) => area.commands);

const server = setUpServer();
const sendServerCommand = (commandName) =>
  globalThis.nodeHost.sendServerCommand(commandName, { apiUrl: server.apiUrl });

afterEach(() => sendServerCommand('dropBackup'));

/** Runs each command once as the owner, in order, in one store and without faults, so that each finds its records. */
async function runEachCommand(world) {
  // This store has no manager, so the owner gets its notifications.
  const stores = [world.team.otherStore];
  for (const command of COMMANDS) {
    const operations = await runCommand({ ...world, stores }, world.accounts[0], command);
    if (operations.length > 0) expect(operations.map(({ type }) => type)).toContain(command.type);
    await waitUntilIdle({ ...world, accounts: [world.accounts[0]] });
  }
}

async function runRandomSteps(world, stepCount) {
  const { random, accounts } = world;
  Object.assign(world, { losesResponses: true, hasResendWaitEnded: false });
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const command = random.drawItem(COMMANDS);
    const hasRole = ({ accesses }) => accesses.some(({ role }) => command.roles.includes(role));
    await runCommand(world, random.drawItem(accounts.filter(hasRole)), command);
    if (random.drawChance(60)) await random.drawItem(EVENTS)(world, random.drawItem(accounts));
    await expectIncrementalChangesToEqualFullOnes(world);
  }
}

async function runWithoutTraffic({ devices, pendingRequests }, commandName) {
  await Promise.all(devices.map((device) => device.kill()));
  devices.forEach((device) => device.adapters.connectivity.setOnline(false));
  // A request that has not reached the server yet would open a connection during the command.
  await Promise.allSettled(pendingRequests);
  await sendServerCommand(commandName);
}

/** Takes a backup, goes on working, and restores the backup. */
async function runStepsThatAreRolledBack(world) {
  const isAcknowledged = (write) => write.operations.every(({ id }) => world.acknowledgedIds.has(id));
  const savedWrites = new Set(world.writes.filter(isAcknowledged));
  const savedAccesses = world.accounts.map(({ accesses }) => accesses.at(-1));
  const savedAuthorizations = world.accounts.map(({ authorization }) => authorization);
  await runWithoutTraffic(world, 'saveBackup');
  await runRandomSteps(world, STEP_COUNT / 4);
  await runWithoutTraffic(world, 'restoreBackup');

  for (const write of world.writes) write.isRolledBack ||= !savedWrites.has(write);
  for (const [index, account] of world.accounts.entries()) {
    account.currentAccessIndex = account.accesses.push(savedAccesses[index]) - 1;
  }
  // A session that began after the backup is gone with the restore.
  for (const account of world.accounts.filter(({ authorization }) => !savedAuthorizations.includes(authorization))) {
    await signInAccount(account);
  }
}

test('each operation type has a command', () => {
  expect(new Set(COMMANDS.map(({ type }) => type))).toEqual(new Set(definitionsByType.keys()));
});

test(
  'three devices converge on the server, lose no write and receive nothing outside their access',
  async () => {
    const world = await createWorld(server, SEED);
    trackOutcomes(world);
    for (const area of AREAS) await area.createData?.(world.team);
    for (const account of world.accounts) await signInAccount(account);
    await runEachCommand(world);

    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
      await runRandomSteps(world, STEP_COUNT);
      await runStepsThatAreRolledBack(world);
      await runRandomSteps(world, STEP_COUNT);
      await waitUntilIdle(world);

      expect(world.leakedChanges).toEqual([]);
      await expectDevicesToEqualDownloads(world);
      await expectNoWriteToVanish(world);
      await expectWritesToBeStoredOnce(world);
      await expectNoEditToOverwriteUnseenEdit(world);
    }
    expect(world.checkedChangeCount).toBeGreaterThan(0);
    process.stdout.write(`Operations: ${world.acknowledgedIds.size} acknowledged, ${world.failedIds.size} rejected\n`);
  },
  (2 + ROUND_COUNT) * MINUTE_MS,
);
