import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runExpo } from '../../dev/expoCli.mjs';

const INTROSPECT = ['config', '--type', 'introspect', '--json'];
const SETTINGS = {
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

test('a release build without an https server address is refused', async () => {
  const env = { EAS_BUILD_PROFILE: 'production', API_URL: 'http://tarnway.example' };
  await assert.rejects(runExpo(['config'], env), /Set API_URL/);
});

test('Android’s backup follows our rules, which leave offline areas out', () => {
  const application = manifest.application[0].$;
  assert.equal(application['android:fullBackupContent'], '@xml/backup_rules');
  assert.equal(application['android:dataExtractionRules'], '@xml/extraction_rules');
});

test('guidance can speak with the screen off, and asks for no microphone', () => {
  assert.ok(infoPlist.UIBackgroundModes.includes('audio'));
  assert.equal(infoPlist.NSMicrophoneUsageDescription, undefined);
});

test('fixes can go on with the screen off, under the while-in-use permission alone', () => {
  const names = manifest['uses-permission'].map(({ $ }) => $['android:name'].split('.').at(-1));
  const needed = [
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ];
  for (const name of needed) assert.ok(names.includes(name), name);
  assert.ok(!names.includes('ACCESS_BACKGROUND_LOCATION'));
  assert.ok(infoPlist.UIBackgroundModes.includes('location'));
  assert.match(infoPlist.NSLocationWhenInUseUsageDescription, /records your track.*screen off/);
});

test('the camera is asked for in Tarnway’s words, and the microphone never', () => {
  assert.match(infoPlist.NSCameraUsageDescription, /add to the map/);
  assert.equal(infoPlist.NSMicrophoneUsageDescription, undefined);
});
