// RUN_SEED and RUN_STEP_COUNT scale this test. It drives a staff member's real queue, clock and SQLite without screens.
import { addRunStatus } from '@prumo/domain/checklists';
import { pickFields } from '@prumo/domain/collections';
import { MINUTE_MS } from '@prumo/domain/time';
import createRunWorld, { listDeviceRuns, reconnectDevice, STEPS } from './support/runWorld';
import { setUpServer } from './support/server';

const SEED = Number(process.env.RUN_SEED ?? 1);
const STEP_COUNT = Number(process.env.RUN_STEP_COUNT ?? 120);
const STEPS_PER_SYNC = 10;
const RESULT_COLUMNS = 'start_at, due_at, timezone, finished_at, finished_by_user_id, excused_at, cancelled_at';

const server = setUpServer();

function readStoredRuns({ store }, now) {
  return server.queryDatabase(
    `SELECT id, due_at AS "dueAt", cancelled_at IS NOT NULL AS "isCancelled", start_at <= $2 AS "hasOpened",
       CASE WHEN finished_at IS NOT NULL THEN ROW(${RESULT_COLUMNS}, finish_timing(runs))::text END AS result,
       excused_at IS NOT NULL
         AND NOT EXISTS (SELECT FROM audit_events WHERE subject_id = runs.id AND action = 'excused') AS "lacksAudit"
     FROM runs WHERE store_id = $1`,
    [store.id, now],
  );
}

async function expectStoredRunsToHold(world, { resultsByRunId, dueRunIds }) {
  const runs = await readStoredRuns(world, await server.getTime());
  const finishedRuns = runs.filter((run) => run.result);
  const currentResults = Object.fromEntries(finishedRuns.map((run) => [run.id, run.result]));
  const accountedRuns = runs.filter((run) => !run.isCancelled && !run.lacksAudit);
  const accountedIds = accountedRuns.map((run) => run.id);

  expect(currentResults).toMatchObject(resultsByRunId);
  expect([...dueRunIds].filter((runId) => !accountedIds.includes(runId))).toEqual([]);
  expect(finishedRuns.filter((run) => new Date(run.dueAt).toISOString() !== world.shownDueTimes.get(run.id))).toEqual(
    [],
  );

  Object.assign(resultsByRunId, currentResults);
  for (const run of accountedRuns.filter(({ hasOpened }) => hasOpened)) dueRunIds.add(run.id);
}

/** Tasks also keeps a missed run for 6 hours, and drops yesterday's finished and excused ones sooner than GET /runs. */
async function expectDeviceToListServerRuns(world) {
  const now = await server.getTime();
  const [{ date: today }] = (await world.owner.get(`/dashboard?store=${world.store.id}`)).stores;
  const describeRuns = (runs) =>
    runs
      .filter((run) => run.date === today || ['pending', 'in_progress', 'late'].includes(run.status))
      .map((run) => pickFields(run, ['id', 'date', 'status', 'startAt', 'dueAt', 'finishedLate', 'finishedEarly']))
      .sort((left, right) => left.id.localeCompare(right.id));

  // Read before the job runs, so that the runs which the device derives are compared too.
  const deviceRuns = listDeviceRuns(world, now).map((run) => addRunStatus(run, now));
  await server.runJobs();
  const { items: serverRuns } = await world.staff.get(`/runs?store=${world.store.id}`);
  expect(describeRuns(deviceRuns)).toEqual(describeRuns(serverRuns));
}

test(
  'under random edits, closures, removals, clock changes and outages, results hold and the device agrees',
  async () => {
    const world = await createRunWorld(server, SEED);
    const history = { resultsByRunId: {}, dueRunIds: new Set() };

    for (let stepNumber = 1; stepNumber <= STEP_COUNT; stepNumber += 1) {
      await world.random.drawItem(STEPS)(world);
      if (stepNumber % STEPS_PER_SYNC === 0) {
        await reconnectDevice(world);
        await expectDeviceToListServerRuns(world);
        world.device.adapters.connectivity.setOnline(world.random.drawChance(30));
      }
      await expectStoredRunsToHold(world, history);
    }

    expect(Object.keys(history.resultsByRunId).length).toBeGreaterThan(3);
  },
  MINUTE_MS + STEP_COUNT * 500,
);
