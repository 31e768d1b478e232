/** The PDF renderer holds every decoded thumbnail, about 170 kB each, in memory at once. */
export const MAX_REPORT_PHOTO_COUNT = 200;

/**
 * Returns the photo keys that a report embeds: those of alerts, then of flagged answers, then the newest.
 * `rows` are `{photoKey, hasAlert, isFlagged}`, oldest first.
 */
export function listReportPhotoKeys(rows, maxCount = MAX_REPORT_PHOTO_COUNT) {
  const photoRows = rows
    .filter((row) => row.photoKey)
    .reverse()
    .sort((left, right) => right.hasAlert - left.hasAlert || right.isFlagged - left.isFlagged);
  return [...new Set(photoRows.map((row) => row.photoKey))].slice(0, maxCount);
}
