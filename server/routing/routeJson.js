const [OPEN, CLOSE, COMMA, MINUS, POINT, ZERO] = Buffer.from('[],-.0');
const LONGEST_POINT_BYTES = '[-180.000000,-90.000000,-32768.0],'.length;

/** Four letters as one number, which is written in one go. */
const toWord = (text) => Buffer.from(text.padEnd(4)).readInt32BE();
const NULL = toWord('null');
const THREE_DIGITS = Int32Array.from({ length: 1000 }, (_, n) => toWord(`${n}`.padStart(3, '0')));

// Each of these writes to a DataView at a position, and answers the position after.

function writeThreeDigits(view, at, number) {
  view.setInt32(at, THREE_DIGITS[number % 1000]);
  return at + 3;
}

function writeLetter(view, at, letter) {
  view.setUint8(at, letter);
  return at + 1;
}

function writeWhole(view, at, whole) {
  if (whole >= 1000) return writeThreeDigits(view, writeWhole(view, at, (whole / 1000) | 0), whole);
  const zeros = Number(whole < 100) + Number(whole < 10);
  view.setInt32(at, THREE_DIGITS[whole] << (8 * zeros));
  return at + 3 - zeros;
}

/** `scale` is 10 for one decimal, or a million for six. */
function writeDecimal(view, start, number, scale) {
  const digits = (Math.abs(number) * scale + 0.5) | 0;
  let at = number < 0 ? writeLetter(view, start, MINUS) : start;
  at = writeLetter(view, writeWhole(view, at, (digits / scale) | 0), POINT);
  if (scale === 10) return writeLetter(view, at, ZERO + (digits % 10));
  return writeThreeDigits(view, writeThreeDigits(view, at, (digits / 1000) | 0), digits);
}

function writePoint(view, start, point) {
  let at = writeLetter(view, start, OPEN);
  at = writeLetter(view, writeDecimal(view, at, point[0], 1e6), COMMA);
  at = writeLetter(view, writeDecimal(view, at, point[1], 1e6), COMMA);
  if (point[2] !== null) return writeLetter(view, writeDecimal(view, at, point[2], 10), CLOSE);
  view.setInt32(at, NULL);
  return writeLetter(view, at + 'null'.length, CLOSE);
}

/**
 * The router's answer as JSON. Its points have a fixed number of decimals, which makes them several
 * times quicker to write than `JSON.stringify` does, and that took as long as finding the route.
 *
 * @type {(route: import('@tarnway/core/routing/routeAnswer').RouteAnswer) => Buffer}
 */
export function routeJson({ geometry, ...facts }) {
  const head = `${JSON.stringify(facts).slice(0, -1)},"geometry":[`;
  const size = Buffer.byteLength(head) + geometry.length * LONGEST_POINT_BYTES + 1;
  const bytes = Buffer.allocUnsafeSlow(size);
  const view = new DataView(bytes.buffer);
  let at = bytes.write(head);
  for (const point of geometry) at = writeLetter(view, writePoint(view, at, point), COMMA);
  const lastComma = at - 1;
  return bytes.subarray(0, lastComma + bytes.write(']}', lastComma));
}
