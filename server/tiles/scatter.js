/** A number from 0 up to 1 that looks random, and is always the same for the same two integers. */
export function scatter(first, second) {
  // The multipliers are those of MurmurHash3's last mixing step.
  let mixed = Math.imul(first ^ Math.imul(second + 1, 0xc2b2ae35), 0x85ebca6b);
  mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
  return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
}
