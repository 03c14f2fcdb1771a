const { version } = require('./package.json');

const BACKGROUND = '#101014';
const { API_URL, EAS_BUILD_PROFILE, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = process.env;

if (['preview', 'production'].includes(EAS_BUILD_PROFILE) && !API_URL?.startsWith('https://')) {
  throw new Error('Set API_URL to the https address of your Tarnway server for this build.');
}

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
    [
      'expo-location',
      { locationWhenInUsePermission: 'Tarnway shows where you are on the map and on your route.' },
    ],
  ],
  extra: { apiUrl: API_URL || 'http://localhost:8080' },
};
