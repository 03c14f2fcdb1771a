import { XMLBuilder } from 'fast-xml-parser';
import { asStage, inBatches } from '../jobs/runInSlices.js';
import { countPoints } from '../tracks/trackPoints.js';
import { typeOfActivity } from './activityTypes.js';

const POINTS_PER_CHUNK = 500;

/** Decimals of a position and a height. Coarse ones keep 200,000 points within the size limit. */
const FINE = { degrees: 7, metres: 2 };
const COARSE = { degrees: 6, metres: 1 };
const MAX_FINE_POINTS = 190_000;

/** Characters that XML cannot hold, not even escaped. */
const NOT_XML = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
/** Characters that mean something in a path or a file URI. */
const NOT_IN_FILE_NAMES = /[\s/\\:*?"<>|%#[\]{}^`]+/g;
/** At four bytes each, these stay within the 255 bytes that file systems allow. */
const FILE_NAME_CHARS = 60;

const BUILDER_OPTIONS = { ignoreAttributes: false, attributeNamePrefix: '@', jPath: false };
const frameBuilder = new XMLBuilder(BUILDER_OPTIONS);
// Points hold only numbers and times, which need no escaping.
const pointBuilder = new XMLBuilder({ ...BUILDER_OPTIONS, processEntities: false });

/** GPX allows no exponent, which JavaScript gives to small numbers. */
const decimal = (value, places) => value.toFixed(places).replace(/\.?0+$/, '');

function pointElement({ lat, lon, ele, t }, places) {
  const lonText = decimal(lon, places.degrees);
  return {
    '@lat': decimal(lat, places.degrees),
    '@lon': lonText === '180' ? '-180' : lonText,
    ele: ele == null ? undefined : decimal(ele, places.metres),
    time: t?.replace('.000Z', 'Z'),
  };
}

/** The text before and after the points of a document with one `trk` or `rte`. */
function frame(tag, { name, activity }) {
  const text = frameBuilder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    gpx: {
      '@version': '1.1',
      '@creator': 'Tarnway',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      [tag]: { name: name.replace(NOT_XML, ''), type: typeOfActivity(activity) },
    },
  });
  const pointsAt = text.lastIndexOf(`</${tag}>`);
  return { head: `${text.slice(0, pointsAt)}\n`, tail: `${text.slice(pointsAt)}\n` };
}

function writePoints(tag, points, toElement, append) {
  return inBatches(points.length, POINTS_PER_CHUNK, (start, end) => {
    append(`${pointBuilder.build({ [tag]: points.slice(start, end).map(toElement) })}\n`);
  });
}

/** A job that hands `{name, activity, segments}` to `append(text)` as GPX 1.1, chunk by chunk. */
export function* writeTrackGpx(track, append) {
  const { head, tail } = frame('trk', track);
  const count = countPoints(track.segments);
  const toElement = (point) => pointElement(point, count > MAX_FINE_POINTS ? COARSE : FINE);
  let written = 0;
  append(head);
  for (const segment of track.segments.filter((points) => points.length > 0)) {
    append('<trkseg>');
    const job = writePoints('trkpt', segment, toElement, append);
    yield* asStage(job, written / count, (written + segment.length) / count);
    append('</trkseg>');
    written += segment.length;
  }
  append(tail);
}

/** A job that hands `{name, activity, geometry}` to `append(text)` as GPX 1.1, chunk by chunk. */
export function* writeRouteGpx(route, append) {
  const { head, tail } = frame('rte', route);
  const toElement = ([lon, lat, ele]) => pointElement({ lat, lon, ele }, FINE);
  append(head);
  yield* writePoints('rtept', route.geometry, toElement, append);
  append(tail);
}

/** A name that every phone and computer accepts for the exported file. */
export function gpxFileName(name) {
  const plain = name.replace(NOT_XML, '').replace(NOT_IN_FILE_NAMES, ' ');
  const stem = [...plain]
    .slice(0, FILE_NAME_CHARS)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  const isWindowsDevice = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i.test(stem);
  return `${isWindowsDevice ? '_' : ''}${stem || 'Tarnway'}.gpx`;
}
