// A round is one of the runs that a template has in a store on one date.
import { groupBy } from '../collections/index.js';
import { getRunStatus, isEarlyForRun, isRunOutstanding } from './runStatus.js';

const SECTION_NAMES = ['yesterday', 'late', 'now', 'later', 'done', 'excused'];
const UPCOMING_SECTION_NAMES = ['now', 'later'];

const getRoundKey = (run) => (run.scheduleId ? `${run.templateId}/${run.date}` : run.id);

/** Tells whether `run` cannot be opened at `now`: it is early, and one of the store's `runs` is an earlier round. */
export function isRoundLocked(run, runs, now) {
  const isEarlierRound = (other) => getRoundKey(other) === getRoundKey(run) && other.startAt < run.startAt;
  return isRunOutstanding(run) && isEarlyForRun(run, now) && runs.some(isEarlierRound);
}

function getSectionName(run, now) {
  if (!isRunOutstanding(run)) return run.finishedAt ? 'done' : 'excused';
  if (now >= run.missedAt) return 'yesterday';
  if (getRunStatus(run, now) === 'late') return 'late';
  return isEarlyForRun(run, now) ? 'later' : 'now';
}

/** Puts the round to show first: one that is half done, or else the one nearest to the present. */
function sortRounds(rounds, sectionName) {
  const nearestFirst = UPCOMING_SECTION_NAMES.includes(sectionName) ? rounds : [...rounds].reverse();
  const isHalfDone = (run) => Boolean(run.startedAt) && isRunOutstanding(run);
  return [...nearestFirst.filter(isHalfDone), ...nearestFirst.filter((run) => !isHalfDone(run))];
}

/** Arranges the `runs` of `listTodayRuns` as `{name, groups}`, where a group, `{id, runs}`, has one checklist's rounds. */
export function listTaskSections(runs, now) {
  const runsBySectionName = groupBy(runs, (run) => getSectionName(run, now));
  return SECTION_NAMES.filter((name) => runsBySectionName.has(name)).map((name) => ({
    name,
    groups: [...groupBy(runsBySectionName.get(name), getRoundKey)].map(([key, rounds]) => ({
      id: `${name}/${key}`,
      runs: sortRounds(rounds, name),
    })),
  }));
}
