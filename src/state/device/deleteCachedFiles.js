/** Deletes the copies of picked files and the last exported or opened file. It reports a failure and never rejects. */
export default async function deleteCachedFiles({ crashReporter, documentPicker, sharing }) {
  await Promise.all([documentPicker.deleteCopies(), sharing.deleteExports()]).catch(crashReporter.recordError);
}
