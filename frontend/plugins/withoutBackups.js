// The database is not encrypted, so it must not leave the phone in a backup or a device transfer.
const { join } = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
} = require('expo/config-plugins');

/** Marks expo-sqlite's folder, and so every file in it. iOS can drop the mark, so each launch sets it. */
const EXCLUDE_FOLDER = `    do {
      var databases = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try databases.setResourceValues(values)
    } catch {
      NSLog("The databases could not be excluded from backups: %@", error.localizedDescription)
    }`;

const withExcludedFolder = config =>
  withAppDelegate(config, delegate => {
    delegate.modResults.contents = CodeGenerator.mergeContents({
      tag: 'without-backups',
      comment: '    //',
      src: delegate.modResults.contents,
      newSrc: EXCLUDE_FOLDER,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
    }).contents;
    return delegate;
  });

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup: false` stops only cloud backups. These rules stop transfers too. */
const withRulesFile = config =>
  withDangerousMod(config, [
    'android',
    async project => {
      const nothing = { exclude: DOMAINS.map(domain => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: join(project.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
      });
      return project;
    },
  ]);

const withRulesInManifest = config =>
  withAndroidManifest(config, manifest => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return manifest;
  });

module.exports = config =>
  withPlugins(config, [withExcludedFolder, withRulesFile, withRulesInManifest]);
