// Reads the flat EXIF tags that a phone's image picker gives.
import { isOnEarth } from '../geo/bbox.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../units.js';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const WIDEST_ZONE_MS = 14 * HOUR_MS;

/** Android gives signed degrees and iOS unsigned ones. Both name the hemisphere beside them. */
function signedDegrees(degrees, hemisphere) {
  if (typeof degrees !== 'number') return NaN;
  return /^[SW]/i.test(hemisphere ?? '') ? -Math.abs(degrees) : degrees;
}

/** Where the photo was taken, or null. A camera with no fix, and Android's picker, write 0, 0. */
export function exifPlace(exif) {
  const lat = signedDegrees(exif.GPSLatitude, exif.GPSLatitudeRef);
  const lon = signedDegrees(exif.GPSLongitude, exif.GPSLongitudeRef);
  return isOnEarth([lon, lat]) && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}

/** The moment of a text such as `2018:07:25 16:34:23`, or NaN. With no zone it is local time. */
function momentOf(text, zone) {
  const parts = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(text);
  return parts ? Date.parse(`${parts.slice(1, 4).join('-')}T${parts[4]}${zone}`) : NaN;
}

function shutterMs({ DateTimeOriginal, OffsetTimeOriginal, GPSDateStamp, GPSTimeStamp }) {
  if (/^[+-]\d\d:\d\d$/.test(OffsetTimeOriginal)) {
    return momentOf(DateTimeOriginal, OffsetTimeOriginal);
  }
  // The GPS time is UTC but may be that of an earlier fix, so it tells only the camera's zone.
  const clockMs = momentOf(DateTimeOriginal, 'Z');
  const aheadMs = clockMs - momentOf(`${GPSDateStamp} ${GPSTimeStamp}`, 'Z');
  return Math.abs(aheadMs) <= WIDEST_ZONE_MS
    ? clockMs - Math.round(aheadMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS
    : momentOf(DateTimeOriginal, '');
}

/** The ISO time, or null for one so far ahead that it would pass as fresh for days. */
export const believableTime = (timeMs, nowMs) =>
  timeMs <= nowMs + DAY_MS ? new Date(timeMs).toISOString() : null;

/** When the photo was taken, as an ISO time, or null. */
export const exifTime = (exif, nowMs) => believableTime(shutterMs(exif), nowMs);
