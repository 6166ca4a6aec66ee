// iOS has no switch like Android's allowBackup. The flag on a folder covers all that is in it, and
// the database, the videos and the settings all live in Documents.
const { withAppDelegate } = require('expo/config-plugins');

const EXCLUSION = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }
`;

const LAUNCH_METHOD = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;

module.exports = (config) =>
    withAppDelegate(config, (mod) => {
        const { contents } = mod.modResults;
        if (contents.includes(EXCLUSION)) return mod;
        if (!LAUNCH_METHOD.test(contents)) {
            throw new Error(
                'The AppDelegate has no launch method to exclude the diary from iCloud in.',
            );
        }
        mod.modResults.contents = contents.replace(LAUNCH_METHOD, (opening) => opening + EXCLUSION);
        return mod;
    });
