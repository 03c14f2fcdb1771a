import exifr from 'exifr';

/** The tags of an image file in the shape that expo-image-picker gives on `ios` or `android`. */
export async function pickerExif(bytes, platform) {
  // A phone's picker gives no tags, and no error, for a format that has none.
  const tags = await exifr.parse(bytes, { reviveValues: false }).catch(() => null);
  if (tags?.latitude === undefined) return { ...tags };
  const degrees = platform === 'ios' ? Math.abs : Number;
  const twoDigits = (part) => String(Math.floor(part)).padStart(2, '0');
  const { latitude, longitude, GPSTimeStamp = [], ...others } = tags;
  return {
    ...others,
    GPSLatitude: degrees(latitude),
    GPSLongitude: degrees(longitude),
    GPSTimeStamp: Array.from(GPSTimeStamp, twoDigits).join(':'),
  };
}
