const { version } = require('./package.json');

const BACKGROUND = '#101014';
const LOCATION_PURPOSE =
  'Tarnway shows where you are, records your track and guides you, also with the screen off.';
const { API_URL, EAS_BUILD_PROFILE, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = process.env;

if (['preview', 'production'].includes(EAS_BUILD_PROFILE) && !API_URL?.startsWith('https://')) {
  throw new Error('Set API_URL to the https address of your Tarnway server for this build.');
}

/** Whether a car platform is turned on. Its map would crash without a key. */
function isBuiltFor(setting, key) {
  const isOn = process.env[setting] === 'true';
  if (isOn && !process.env[key]) throw new Error(`${setting} needs ${key} to be set.`);
  return isOn;
}

const androidAuto = isBuiltFor('ANDROID_AUTO', 'GOOGLE_MAPS_ANDROID_KEY');
const carPlay = isBuiltFor('CARPLAY', 'GOOGLE_MAPS_IOS_KEY');

module.exports = {
  name: 'Tarnway',
  slug: 'tarnway',
  scheme: 'tarnway',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/brand/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  ios: { bundleIdentifier: 'app.tarnway', supportsTablet: true },
  android: {
    package: 'app.tarnway',
    // expo-task-manager schedules lasting jobs, and crashes at the first fix without the first.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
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
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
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
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    './modules/backup-rules/app.plugin.js',
    // The later of two plugins edits first, and CarPlay adds its scene to the phone's.
    ['./modules/car-display/app.plugin.js', { androidAuto, carPlay }],
    ['expo-build-properties', { ios: { enableSceneSupport: carPlay } }],
  ],
  extra: { apiUrl: API_URL || 'http://localhost:8080' },
};
