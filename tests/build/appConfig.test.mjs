import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { runExpo } from '../../dev/expoCli.mjs';

const INTROSPECT = ['config', '--type', 'introspect', '--json'];
const SETTINGS = {
  ANDROID_AUTO: '',
  API_URL: 'https://tarnway.example',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
};

const config = JSON.parse(await runExpo(INTROSPECT, SETTINGS));
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config.ios;

test('the server address and both map keys come from the environment', () => {
  const metadata = manifest.application[0]['meta-data'].map((entry) => entry.$);
  const mapKey = metadata.find(
    (entry) => entry['android:name'] === 'com.google.android.geo.API_KEY',
  );
  assert.equal(config.extra.apiUrl, SETTINGS.API_URL);
  assert.equal(mapKey['android:value'], 'android-key');
  assert.equal(infoPlist.GMSApiKey, 'ios-key');
});

test('a release build without an https server address or its map key is refused', () => {
  const release = { ...SETTINGS, EAS_BUILD_PROFILE: 'production', EAS_BUILD_PLATFORM: 'ios' };
  const readConfig = (changes) => () =>
    execFileSync(process.execPath, ['app.config.js'], {
      env: { ...release, ...changes },
      stdio: 'pipe',
    });
  assert.throws(readConfig({ API_URL: 'http://tarnway.example' }), /Error: Set API_URL/);
  assert.throws(readConfig({ GOOGLE_MAPS_IOS_KEY: '' }), /Error: Set GOOGLE_MAPS_IOS_KEY/);
});

test('Android’s backup follows our rules, which leave offline areas out', () => {
  const application = manifest.application[0].$;
  assert.equal(application['android:fullBackupContent'], '@xml/backup_rules');
  assert.equal(application['android:dataExtractionRules'], '@xml/extraction_rules');
});

test('Android asks for what the app needs, and not for the location at all times', () => {
  const names = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  assert.deepEqual(names.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_SURFACE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'NAVIGATION_TEMPLATES',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('an iPhone can locate and speak with the screen off, and do nothing else', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes.toSorted(), ['audio', 'location']);
  assert.match(infoPlist.NSLocationWhenInUseUsageDescription, /records your track.*screen off/);
});

test('every purpose is in Tarnway’s words, and the microphone has none', () => {
  assert.match(infoPlist.NSCameraUsageDescription, /add to the map/);
  assert.doesNotMatch(JSON.stringify(infoPlist), /Allow \$\(PRODUCT_NAME\)/);
  assert.equal(infoPlist.NSMicrophoneUsageDescription, undefined);
});
