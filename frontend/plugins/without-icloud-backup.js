const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The folder itself is marked, since the app deletes and remakes those inside it.
const AT_LAUNCH = `    do {
      var documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Documents stays in backups: %@", error.localizedDescription)
    }`;

/** Keeps Documents, with the upload queue and saved maps, out of backups. expo-file-system cannot. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-icloud-backup',
      src: mod.modResults.contents,
      newSrc: AT_LAUNCH,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
