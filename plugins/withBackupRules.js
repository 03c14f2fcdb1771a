const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  XML,
} = require('expo/config-plugins');
const withLaunchCode = require('./withLaunchCode');

const NO_AREAS = { exclude: [{ $: { domain: 'file', path: 'areas' } }] };

/** Android 11 and earlier read the first, and later ones the second. */
const RULES = {
  backup_rules: { 'full-backup-content': NO_AREAS },
  extraction_rules: { 'data-extraction-rules': { 'cloud-backup': [NO_AREAS] } },
};

const NO_AREAS_IN_ICLOUD = `    var areasFolder = URL.documentsDirectory.appendingPathComponent("areas")
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: areasFolder, withIntermediateDirectories: true)
    try? areasFolder.setResourceValues(notBackedUp)
`;

async function writeRules(mod) {
  const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  for (const [name, xml] of Object.entries(RULES)) {
    await XML.writeXMLAsync({ path: path.join(folder, `${name}.xml`), xml });
  }
  return mod;
}

function pointToRules(mod) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/extraction_rules',
  });
  return mod;
}

/** Left alone, a restored iPhone would have the points of every track, and no record of one. */
function includeRecords(mod) {
  mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
  return mod;
}

/**
 * The phone's own backup holds all that the user has made, and no offline area. Android backs up
 * nothing of an app with over 25 MB, so one area would cost every track.
 */
module.exports = (config) =>
  withPlugins(config, [
    [withDangerousMod, ['android', writeRules]],
    [withAndroidManifest, pointToRules],
    [withInfoPlist, includeRecords],
    [withLaunchCode, NO_AREAS_IN_ICLOUD],
  ]);
