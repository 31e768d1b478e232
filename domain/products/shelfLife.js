export const STORAGE_METHODS = ['chilled', 'frozen', 'thawing', 'room'];
export const MINUTES_PER_UNIT = { days: 1440, hours: 60, minutes: 1 };
export const MAX_SHELF_LIFE_MINUTES = 3650 * MINUTES_PER_UNIT.days;

/** Returns `shelfLifeMinutes` as `{count, unit}` in the largest unit that gives a whole `count`. */
export function splitShelfLife(shelfLifeMinutes) {
  const unit = ['days', 'hours'].find((name) => shelfLifeMinutes % MINUTES_PER_UNIT[name] === 0) ?? 'minutes';
  return { count: shelfLifeMinutes / MINUTES_PER_UNIT[unit], unit };
}
