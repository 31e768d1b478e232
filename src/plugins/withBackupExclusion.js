const insertAtLaunch = require('./insertAtLaunch');

const BACKUP_EXCLUSION = `    do {
      var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on the document directory failed: %@", error.localizedDescription)
    }
`;

/** Keeps the document directory, which holds the SQLite files, photos and downloads, out of iOS backups. */
module.exports = function withBackupExclusion(appConfig) {
  return insertAtLaunch(appConfig, BACKUP_EXCLUSION);
};
