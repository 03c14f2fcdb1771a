/** The type and checksum of the chunk that ends every PNG. */
const ENDING = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** False for a download that broke off, and for a Wi-Fi sign-in page. */
export function isWholePng(bytes) {
  return ENDING.every((byte, index) => bytes[bytes.length - ENDING.length + index] === byte);
}
