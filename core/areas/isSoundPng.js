import crc32 from 'crc-32';

const SIGNATURE_BYTES = 8;
/** A chunk's length, type and checksum. */
const FRAME_BYTES = 12;
const SIGNATURE_CHECKSUM = crc32.bstr('\x89PNG\r\n\x1a\n');
const END_CHECKSUM = crc32.bstr('IEND');

/** A tile needs no checksum from us, since a PNG has one for each of its chunks. */
export function isSoundPng(bytes) {
  if (crc32.buf(bytes.subarray(0, SIGNATURE_BYTES)) !== SIGNATURE_CHECKSUM) return false;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let checksum = null;
  for (let at = SIGNATURE_BYTES; at + FRAME_BYTES <= bytes.length;) {
    const end = at + FRAME_BYTES + view.getUint32(at);
    if (end > bytes.length) return false;
    checksum = view.getInt32(end - 4);
    if (crc32.buf(bytes.subarray(at + 4, end - 4)) !== checksum) return false;
    at = end;
  }
  return checksum === END_CHECKSUM;
}
