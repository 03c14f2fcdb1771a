const { version } = require('./package.json');

const BACKGROUND = '#101014';
const LOCATION_PURPOSE =
  'Tarnway shows where you are, records your track and guides you, also with the screen off.';
const { API_URL, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = process.env;
const { ANDROID_AUTO, CARPLAY, EAS_BUILD_PLATFORM, EAS_BUILD_PROFILE } = process.env;

if (['preview', 'production'].includes(EAS_BUILD_PROFILE)) {
  const keyName = EAS_BUILD_PLATFORM && `GOOGLE_MAPS_${EAS_BUILD_PLATFORM.toUpperCase()}_KEY`;
  if (!API_URL?.startsWith('https://')) {
    throw new Error('Set API_URL to the https address of your Tarnway server for this build.');
  }
  if (keyName && !process.env[keyName]) throw new Error(`Set ${keyName} for this build.`);
}

const androidAuto = Boolean(GOOGLE_MAPS_ANDROID_KEY) && ANDROID_AUTO !== 'false';
const carPlay = CARPLAY === 'true';
if (carPlay && !GOOGLE_MAPS_IOS_KEY) throw new Error('CARPLAY needs GOOGLE_MAPS_IOS_KEY.');

module.exports = {
  name: 'Tarnway',
  slug: 'tarnway',
  scheme: 'tarnway',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/brand/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  ios: {
    bundleIdentifier: 'app.tarnway',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: 'app.tarnway',
    // expo-task-manager schedules lasting jobs, and crashes at the first fix without the first.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      backgroundColor: BACKGROUND,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 220, backgroundColor: BACKGROUND },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
    // Its background playback is a media service. Guidance needs only the `audio` mode above.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tarnway takes the photos that you add to the map.',
        photosPermission: 'Tarnway reads the photos that you choose to add to the map.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: false,
        // The library links Core Motion, for which the App Store demands a text.
        motionUsagePermission: 'Tarnway does not use your motion activity.',
        androidForegroundServiceIcon: './assets/brand/notification.png',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    './plugins/withBackupRules.js',
    './plugins/withHeadlessLaunch.js',
    './plugins/withLargerStore.js',
    './plugins/withoutBackgroundFetch.js',
    // The later of two plugins edits first, and CarPlay adds its scene to the phone's.
    ['./modules/car-display/app.plugin.js', { androidAuto, carPlay }],
    // Built with Xcode 27, an app without scenes does not launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
  extra: { apiUrl: API_URL || 'http://localhost:8080' },
};
