/** Bytes that end as a PNG does, and start with `text`. */
export const pngBytes = (text) =>
  new Uint8Array(Buffer.from(`${text}IEND\xae\x42\x60\x82`, 'latin1'));
