/** Lists the units of `readings` in order of first use. A reading without a unit has the unit ''. */
export function listReadingUnits(readings) {
  return [...new Set(readings.map(getReadingUnit))];
}

export function getReadingUnit({ task }) {
  return task.unit ?? '';
}

/** Returns the statistics of `readings` without the replaced ones, or null when none remains. */
export function computeReadingStatistics(readings) {
  const countedReadings = readings.filter((reading) => !reading.isReplaced);
  if (countedReadings.length === 0) return null;

  const values = countedReadings.map((reading) => reading.value);
  return {
    countedReadings,
    minValue: Math.min(...values),
    maxValue: Math.max(...values),
    outOfRangeCount: countedReadings.filter((reading) => reading.outOfRange).length,
  };
}
