import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { runExpo } from '../../dev/expoCli.mjs';
import { carSources } from '../support/carContract.mjs';
import { tempFolder } from '../support/testRegion.mjs';

const AUTOLINKING = createRequire(import.meta.url).resolve('expo/bin/autolinking');
const KEYS = { GOOGLE_MAPS_ANDROID_KEY: 'android-key', GOOGLE_MAPS_IOS_KEY: 'ios-key' };
const FILES = {
  manifest: 'android/app/src/main/AndroidManifest.xml',
  gradle: 'android/settings.gradle',
  properties: 'android/gradle.properties',
  plist: 'ios/Tarnway/Info.plist',
  entitlements: 'ios/Tarnway/Tarnway.entitlements',
  appDelegate: 'ios/Tarnway/AppDelegate.swift',
  podfile: 'ios/Podfile',
};

/** Generates both native projects in a copy of the app, and answers the text of FILES. */
async function prebuild(settings) {
  const copy = tempFolder();
  for (const name of ['package.json', 'app.config.js', 'modules', 'plugins']) {
    cpSync(name, path.join(copy, name), { recursive: true });
  }
  for (const name of ['node_modules', 'assets']) {
    symlinkSync(path.resolve(name), path.join(copy, name), 'junction');
  }
  await runExpo(['prebuild', '--no-install', copy], { ...KEYS, ...settings });
  const read = ([name, file]) => [name, readFileSync(path.join(copy, file), 'utf8')];
  return Object.fromEntries(Object.entries(FILES).map(read));
}

function linked(platform, ...options) {
  const command = [AUTOLINKING, 'resolve', '--json', '--platform', platform, ...options];
  return JSON.stringify(JSON.parse(execFileSync(process.execPath, command)).modules);
}

const codeOf = (platform) => Object.values(carSources(platform)).join('\n');

const [plain, forCars] = await Promise.all([
  prebuild({ ANDROID_AUTO: 'false', CARPLAY: '' }),
  prebuild({ ANDROID_AUTO: '', CARPLAY: 'true' }),
]);

test('every iPhone build has scenes, and starts JavaScript without one', () => {
  assert.match(plain.plist, /EXExpoAppSceneDelegate/);
  assert.match(plain.appDelegate, /let factory = .*initializeReactHost.*return super/s);
});

test('iCloud backs up the records and no offline area, and Android’s store can grow', () => {
  assert.match(plain.plist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  assert.match(plain.appDelegate, /"areas".*isExcludedFromBackup = true/s);
  assert.match(plain.properties, /^AsyncStorage_db_size_in_MB=200$/m);
});

test('a build without cars neither compiles nor declares anything for them', () => {
  assert.match(plain.gradle, /exclude = \['car-display'\]; expoAutolinking.useExpoModules/);
  assert.match(plain.podfile, /use_expo_modules!\(exclude: \['car-display'\]\)/);
  assert.deepEqual(linked('android', '--exclude', 'car-display').match(/app\.tarnway[\w.]+/g), [
    'app.tarnway.guidancevoice.GuidanceVoiceModule',
  ]);
  assert.doesNotMatch(plain.manifest, /\.car\./);
  assert.doesNotMatch(plain.plist + plain.entitlements, /CPTemplate|carplay/);
});

test('a build for cars links the module on both platforms', () => {
  assert.doesNotMatch(forCars.gradle + forCars.podfile, /car-display/);
  assert.match(linked('android'), /app\.tarnway\.cardisplay\.CarDisplayModule/);
  assert.match(linked('apple'), /"podName":"CarDisplay".*"CarDisplayModule"/);
});

test('the manifest declares a navigation app, whose service and description exist', () => {
  const { manifest } = forCars;
  const [service, name] = /<service android:name="[\w.]+cardisplay\.(\w+)".*?<\/service>/s.exec(
    manifest,
  );
  assert.ok(codeOf('android').includes(`class ${name} : CarAppService()`));
  assert.match(service, /exported="true" android:foregroundServiceType="location"/);
  assert.match(service, /"androidx.car.app.CarAppService".*category.NAVIGATION"/s);
  assert.match(manifest, /<uses-permission android:name="androidx.car.app.NAVIGATION_TEMPLATES"/);
  assert.match(manifest, /<uses-permission android:name="androidx.car.app.ACCESS_SURFACE"/);
  assert.match(manifest, /minCarApiLevel" android:value="5"/);
  assert.match(manifest, /action.NAVIGATE"\/>\s*<category[^>]+>\s*<data android:scheme="geo"/);
  const [, description] = /gms.car.application" android:resource="@([\w/]+)"/.exec(manifest);
  assert.ok(existsSync(`modules/car-display/android/src/main/res/${description}.xml`));
});

test('CarPlay gets its entitlement, a scene beside the phone’s, and JavaScript at launch', () => {
  const { entitlements, plist, appDelegate } = forCars;
  const delegateOf = (role) =>
    new RegExp(`${role}<.*?DelegateClassName</key>\\s*<string>(\\w+)`, 's').exec(plist)[1];
  assert.match(entitlements, /com.apple.developer.carplay-maps<\/key>\s*<true\/>/);
  assert.equal(delegateOf('UIWindowSceneSessionRoleApplication'), 'EXExpoAppSceneDelegate');
  const carDelegate = delegateOf('CPTemplateApplicationSceneSessionRoleApplication');
  assert.ok(codeOf('ios').includes(`@objc(${carDelegate})`));
  assert.match(appDelegate, /let factory = .*initializeReactHost.*didFinishLaunchingWithOptions/s);
});

test('a build for cars without its map key is refused', () => {
  const env = { CARPLAY: 'true', GOOGLE_MAPS_ANDROID_KEY: 'android-key' };
  const readConfig = () =>
    execFileSync(process.execPath, ['app.config.js'], { env, stdio: 'pipe' });
  assert.throws(readConfig, /CARPLAY needs GOOGLE_MAPS_IOS_KEY/);
});
