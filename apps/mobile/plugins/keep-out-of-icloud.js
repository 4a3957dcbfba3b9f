const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

// No Expo module sets this flag. Documents/SQLite is where expo-sqlite keeps its files.
const EXCLUSION = `    var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    var databaseFolderValues = URLResourceValues()
    databaseFolderValues.isExcludedFromBackup = true
    try? databaseFolder.setResourceValues(databaseFolderValues)

`;

module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (!contents.includes(ANCHOR))
      throw new Error("AppDelegate.swift has changed, so the database can't be kept out of iCloud.");
    if (!contents.includes(EXCLUSION))
      project.modResults.contents = contents.replace(ANCHOR, EXCLUSION + ANCHOR);
    return project;
  });
