// A window is `{startTime, dueTime}`. A `dueTime` that is not after `startTime` is on the next day.
// A repetition is `{firstTime, lastTime, intervalHours, durationMinutes}`, with the starts of its first and last window.
const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

function parseMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * HOUR_MINUTES + minutes;
}

/** Returns the time of day `minuteCount` minutes after `time`. */
export function addMinutesToTime(time, minuteCount) {
  const minutes = (parseMinutes(time) + minuteCount) % DAY_MINUTES;
  const parts = [Math.floor(minutes / HOUR_MINUTES), minutes % HOUR_MINUTES];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns the minutes from `fromTime` to the next `toTime`: 0 when they are equal. */
function countMinutesBetween(fromTime, toTime) {
  return (parseMinutes(toTime) - parseMinutes(fromTime) + DAY_MINUTES) % DAY_MINUTES;
}

export function formatWindow({ startTime, dueTime }) {
  return `${startTime}–${dueTime}`;
}

export function isSameWindow(left, right) {
  return left.startTime === right.startTime && left.dueTime === right.dueTime;
}

export function buildRepeatingWindows({ firstTime, lastTime, intervalHours, durationMinutes }) {
  const intervalMinutes = intervalHours * HOUR_MINUTES;
  const windowCount = Math.floor(countMinutesBetween(firstTime, lastTime) / intervalMinutes) + 1;
  return Array.from({ length: windowCount }, (_value, index) => {
    const startTime = addMinutesToTime(firstTime, index * intervalMinutes);
    return { startTime, dueTime: addMinutesToTime(startTime, Math.min(durationMinutes, intervalMinutes)) };
  });
}

/** Returns the repetition that builds `windows`, or null when they are irregular or fewer than three. */
export function findRepetition(windows) {
  if (windows.length < 3) return null;
  const repetition = {
    firstTime: windows[0].startTime,
    lastTime: windows[windows.length - 1].startTime,
    intervalHours: countMinutesBetween(windows[0].startTime, windows[1].startTime) / HOUR_MINUTES,
    durationMinutes: countMinutesBetween(windows[0].startTime, windows[0].dueTime),
  };
  if (!Number.isInteger(repetition.intervalHours) || repetition.intervalHours === 0) return null;
  const isRegular = buildRepeatingWindows(repetition).map(formatWindow).join() === windows.map(formatWindow).join();
  return isRegular ? repetition : null;
}

/**
 * Gives each of `windows` the id of the previous window whose start is nearest, or else `createId(index)`. An edit then
 * moves a round instead of adding a second one beside it.
 */
export function assignWindowIds(windows, previousWindows, createId) {
  const pairs = windows.flatMap((window, index) =>
    previousWindows.map(({ id, startTime }) => ({
      index,
      id,
      distanceMinutes: Math.abs(parseMinutes(startTime) - parseMinutes(window.startTime)),
    })),
  );
  const ids = [];
  for (const { index, id } of pairs.sort((left, right) => left.distanceMinutes - right.distanceMinutes)) {
    if (!ids[index] && !ids.includes(id)) ids[index] = id;
  }
  return windows.map(({ startTime, dueTime }, index) => ({ id: ids[index] ?? createId(index), startTime, dueTime }));
}
