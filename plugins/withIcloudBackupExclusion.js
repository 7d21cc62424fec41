const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()';

/** expo-sqlite stores its databases in Documents/SQLite. */
const EXCLUSION_CODE = `    do {
      var databaseDirectory = FileManager.default
        .urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on Documents/SQLite failed: %@", error.localizedDescription)
    }

`;

/**
 * @param {string} appDelegateSource
 * @returns {string}
 */
function addBackupExclusion(appDelegateSource) {
  if (appDelegateSource.includes(EXCLUSION_CODE)) return appDelegateSource;
  if (!appDelegateSource.includes(ANCHOR)) {
    throw new Error(`AppDelegate.swift must contain "${ANCHOR.trim()}"`);
  }
  return appDelegateSource.replace(ANCHOR, EXCLUSION_CODE + ANCHOR);
}

/**
 * Excludes the journal from iCloud and computer backups, at every launch.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withIcloudBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });
};
