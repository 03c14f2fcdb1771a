const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const NO_AREAS = { exclude: [{ $: { domain: 'file', path: 'areas' } }] };

/** Android 11 and earlier read the first, and later ones the second. */
const RULES = {
  backup_rules: { 'full-backup-content': NO_AREAS },
  extraction_rules: { 'data-extraction-rules': { 'cloud-backup': [NO_AREAS] } },
};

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

/** Android backs up nothing of an app with over 25 MB, so one offline area would cost every track. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), pointToRules);
