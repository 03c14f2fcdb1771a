import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { areaFiles } from './areaFiles';
import { backgroundLocation } from './backgroundLocation';
import { cacheFiles } from './binaryFiles';
import { carLink } from './carLink';
import { documents } from './documents';
import { files } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { keyValue } from './keyValue';
import { location } from './location';
import { map } from './map';
import { network } from './network';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { shareText } from './shareText';
import { sound } from './sound';
import { speech } from './speech';
import { toJpeg } from './toJpeg';
import { uploadJpeg } from './uploadJpeg';

/** Everything that the app needs from the phone. Each driver's file states its contract. */
export const phoneDrivers = {
  apiUrl: Constants.expoConfig.extra.apiUrl,
  appVersion: Constants.expoConfig.version,
  newId: randomUUID,
  now: () => Date.now(),
  areaFiles,
  backgroundLocation,
  carLink,
  documents,
  files,
  haptics,
  keepAwake,
  keyValue,
  location,
  map,
  network,
  photoFiles,
  photoPicker,
  shareText,
  sound,
  speech,
  tileFiles: cacheFiles,
  toJpeg,
  uploadJpeg,
};
