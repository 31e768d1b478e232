import { groupBy } from '../collections/index.js';
import { sortByName } from '../input/index.js';
import { addDays, getMonth } from '../time/index.js';
import { countPeriodDays } from './periods.js';

// What fits across an A4 page.
const MAX_COLUMN_COUNT = 8;
// Units are free text: °C, ºC, ˚ C, oC, C, ℃, graus.
const TEMPERATURE_UNIT = /^([°º˚o]?\s*[cf]°?|[°º˚℃℉]|(graus?|degrees?)\b.*|celsius)$/i;

/** Returns the `{key, name, isEquipment}` of the sheet column for `task`, or null unless it asks for a temperature. */
export function getTemperatureColumn(task) {
  if (task.evidence !== 'number' || !TEMPERATURE_UNIT.test(task.unit?.trim() ?? '')) return null;
  const isEquipment = Boolean(task.equipmentId && task.usesEquipmentLimits);
  const [id, name] = isEquipment ? [task.equipmentId, task.equipmentName] : [task.id, task.title];
  return { key: `${id}/${task.unit}`, name, isEquipment };
}

/** `limits` has the first reading under each distinct pair of limits. */
function buildColumn(readings) {
  const { column, runName } = readings.at(-1);
  const limits = [...groupBy(readings, ({ min, max }) => `${min}/${max}`).values()].map(([reading]) => reading);
  return { ...column, runName, limits, readingsByDate: groupBy(readings, (reading) => reading.date) };
}

function splitEvenly(columns) {
  const partCount = Math.ceil(columns.length / MAX_COLUMN_COUNT);
  const partSize = Math.ceil(columns.length / partCount);
  return Array.from({ length: partCount }, (_, index) => columns.slice(index * partSize, (index + 1) * partSize));
}

/**
 * Arranges `readings`, oldest first and each with `date`, `column`, `runName`, `min` and `max`, as one
 * `{month, dates, grids}` per month. `dates` are its days within `period`, and a grid is a page's width of columns.
 */
export function buildTemperatureSheets(readings, period) {
  const periodDates = Array.from({ length: countPeriodDays(period) }, (_, index) => addDays(period.from, index));
  return [...groupBy(readings, (reading) => getMonth(reading.date))].map(([month, monthReadings]) => {
    const columns = [...groupBy(monthReadings, (reading) => reading.column.key).values()].map(buildColumn);
    const equipmentColumns = sortByName(columns.filter((column) => column.isEquipment));
    return {
      month,
      dates: periodDates.filter((date) => getMonth(date) === month),
      grids: splitEvenly([...equipmentColumns, ...columns.filter((column) => !column.isEquipment)]),
    };
  });
}

/** Returns a Map from each of `names` to its initials, with a number where two people would share them. */
export function assignInitials(names) {
  function getInitials(name) {
    const [firstWord, ...otherWords] = name.trim().split(/\s+/);
    return [firstWord, ...otherWords.slice(-1)].map(([letter]) => letter.toUpperCase()).join('');
  }
  const entries = [...groupBy([...new Set(names)], getInitials)].flatMap(([initials, matchingNames]) =>
    matchingNames.map((name, index) => [name, matchingNames.length > 1 ? `${initials}${index + 1}` : initials]),
  );
  return new Map(entries);
}
