import icc from 'icc';

/** Whole names only: Display P3 and linear profiles have "sRGB" in theirs too. */
const SRGB_NAME = /^sRGB( IEC ?61966-2[.-]1| built-in)?\0*$/;
/** No such profile is larger, and a large one could take long to read. */
const MAX_BYTES = 4096;

/** @param {Buffer} [profile] An image's colour profile, which may be damaged. */
export function isSrgb(profile) {
  if (!profile || profile.length > MAX_BYTES) return false;
  try {
    return SRGB_NAME.test(icc.parse(profile).description);
  } catch {
    return false;
  }
}
