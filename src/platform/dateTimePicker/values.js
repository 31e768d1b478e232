// The native pickers exchange instants. In a fixed zone without daylight saving, a date or time of day maps to an
// instant and back unchanged, whatever the device's own zone is.
export const PICKER_TIMEZONE = 'GMT';

/** Returns the Date for `value`, which is `YYYY-MM-DD` in mode `date` and `HH:mm` in mode `time`. */
export function parsePickerValue(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

export function formatPickerValue(mode, date) {
  const [datePart, timePart] = date.toISOString().split('T');
  return mode === 'date' ? datePart : timePart.slice(0, 'HH:mm'.length);
}
