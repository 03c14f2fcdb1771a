import { randomUUID } from 'expo-crypto';
import { keyValue } from '../../drivers/keyValue';
import { network } from '../../drivers/network';
import { toJpeg } from '../../drivers/toJpeg';
import manifest from '../../package.json';
import { apiUrl } from '../apiUrl';
import { devices } from '../devices';
import { areaFiles } from './areaFiles';
import { backgroundLocation } from './backgroundLocation';
import { carLink } from './carLink';
import { documents } from './documents';
import { files } from './files';
import { location } from './location';
import { map } from './map';
import { haptics, keepAwake, sound, speech } from './outputs';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { shareText } from './shareText';
import { tileFiles } from './tileFiles';
import { uploadJpeg } from './uploadJpeg';

/** The phone's own drivers where they work in a browser, and stand-ins for the rest. */
export const browserDrivers = {
  apiUrl,
  appVersion: manifest.version,
  newId: randomUUID,
  now: devices.gps.now,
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
  tileFiles,
  toJpeg,
  uploadJpeg,
};
