const [OPEN, CLOSE, COMMA, MINUS, POINT, ZERO] = Buffer.from('[],-.0');
const NULL = [...Buffer.from('null')];
const DEGREE_DECIMALS = 6;
const HEIGHT_DECIMALS = 1;
const POWERS_OF_TEN = Array.from({ length: 10 }, (_, exponent) => 10 ** exponent);
const LONGEST_POINT_BYTES = '[-180.000000,-90.000000,-32768.0],'.length;

/** @returns {number} Where the number ends. */
function writeDecimal(bytes, start, number, decimals) {
  let rest = Math.round(Math.abs(number) * POWERS_OF_TEN[decimals]) | 0;
  let digits = decimals + 1;
  while (rest >= POWERS_OF_TEN[digits]) digits++;
  if (number < 0) bytes[start] = MINUS;
  const end = start + (number < 0 ? 1 : 0) + digits + 1;
  for (let digit = 0, at = end; digit < digits; digit++) {
    if (digit === decimals) bytes[--at] = POINT;
    bytes[--at] = ZERO + (rest % 10);
    rest = (rest / 10) | 0;
  }
  return end;
}

/**
 * The router's answer as JSON. Its points have a fixed number of decimals, which makes them several
 * times quicker to write than `JSON.stringify` does, and that took as long as finding the route.
 *
 * @type {(route: import('@tarnway/core/routing/routeAnswer').RouteAnswer) => Buffer}
 */
export function routeJson({ geometry, ...facts }) {
  const head = `${JSON.stringify(facts).slice(0, -1)},"geometry":[`;
  const bytes = Buffer.alloc(Buffer.byteLength(head) + geometry.length * LONGEST_POINT_BYTES + 1);
  let at = bytes.write(head);
  for (const point of geometry) {
    bytes[at++] = OPEN;
    at = writeDecimal(bytes, at, point[0], DEGREE_DECIMALS);
    bytes[at++] = COMMA;
    at = writeDecimal(bytes, at, point[1], DEGREE_DECIMALS);
    bytes[at++] = COMMA;
    if (point[2] === null) for (const letter of NULL) bytes[at++] = letter;
    else at = writeDecimal(bytes, at, point[2], HEIGHT_DECIMALS);
    bytes[at++] = CLOSE;
    bytes[at++] = COMMA;
  }
  const lastComma = at - 1;
  return bytes.subarray(0, lastComma + bytes.write(']}', lastComma));
}
