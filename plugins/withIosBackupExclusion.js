const { withAppDelegate } = require('expo/config-plugins');
const { insertCodeBlock } = require('./insertCodeBlock');

const SWIFT_CODE = `    do {
      var documentDirectory = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot set isExcludedFromBackup on the document directory: %@", "\\(error)")
    }`;

/** Excludes the document directory, which holds the database and the photos, from iOS backups. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) =>
    insertCodeBlock(modConfig, {
      tag: 'backup-exclusion',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      code: SWIFT_CODE,
    }),
  );
};
