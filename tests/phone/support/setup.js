import 'react-native-gesture-handler/jestSetup';
import { TextDecoder } from 'node:util';
import { NativeModules, UIManager } from 'react-native';
import { remembering } from './nativeModules';

// Only native modules are mocked, with each library's own mock where it has one.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => ({ expoConfig: require('../../../app.config') }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  const digest = async (algorithm, bytes) =>
    new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;
  return { digest, randomUUID };
});

NativeModules.RNMapsAirModule = { getCamera: jest.fn() };
// On iOS, react-native-maps draws tiles, lines and pins only once it has found Google's map built in.
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';
globalThis.TextDecoder = TextDecoder;

const expoModules = require('expo-modules-core');
expoModules.requireNativeModule = remembering(expoModules.requireNativeModule);
expoModules.requireOptionalNativeModule = remembering(expoModules.requireOptionalNativeModule);

// Under Jest no view has a native handle, which the sheet and the sortable list keep pointing out.
const MISSING_HANDLE = /scrollable node handle|animatedRef is not initialized/;
// jest-expo passes for Expo Go.
const IN_EXPO_GO = /limited in Expo Go/;
const { warn } = console;
console.warn = (message, ...rest) =>
  MISSING_HANDLE.test(message) || IN_EXPO_GO.test(message) || warn(message, ...rest);
