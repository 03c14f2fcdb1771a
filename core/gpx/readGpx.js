import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { XMLParser } from 'fast-xml-parser';
import { measureTrack } from '../figures/trackFigures.js';
import { asStage, inBatches } from '../jobs/runInSlices.js';
import { trackAsRoute } from '../tracks/trackLines.js';
import { activityOfType } from './activityTypes.js';
import { checkGpxSize, GpxError, notGpx } from './limits.js';
import { sliceGpx } from './sliceGpx.js';
import { readHeight, readPlace, readTime } from './values.js';

const BYTES_PER_BATCH = 32_768;
const BLANK_BYTES = [0x09, 0x0a, 0x0d, 0x20];

// In this form an element is `{[name]: children, ':@': attributes}`, and text is `{'#text': text}`.
const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  jPath: false,
});

const textOf = (children) => children.reduce((text, node) => text + (node['#text'] ?? ''), '');

function* decode(bytes) {
  // A declaration is only looked for at the very start.
  const head = bytes.subarray(0, BYTES_PER_BATCH);
  const unpadded = head.subarray(head.findIndex((byte) => !BLANK_BYTES.includes(byte)));
  const decoder = new TextDecoder(getEncoding(unpadded, { defaultEncoding: 'utf-8' }));
  const parts = [];
  yield* inBatches(bytes.length, BYTES_PER_BATCH, (start, end) => {
    parts.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
  });
  return parts.join('');
}

function parseSlice(slice) {
  try {
    return parser.parse(slice)[0].gpx;
  } catch {
    throw notGpx();
  }
}

function readPoint(children, values = {}) {
  for (const child of children) {
    const [[name, content]] = Object.entries(child);
    values[name] = textOf(content);
  }
  const point = readPlace(values);
  const ele = readHeight(values.ele);
  const t = values.time && readTime(values.time);
  if (ele !== undefined) point.ele = ele;
  if (t) point.t = t;
  if (values.name) point.name = values.name.trim();
  return point;
}

/** The last entry of a list, for an element that goes on from the slice before; else a new one. */
function entryFor(node, list, fresh) {
  if (!node[':@']?.continued || list.length === 0) list.push(fresh);
  return list.at(-1);
}

/** Adds the children of a `trk`, `trkseg` or `rte` to its `{name, type, segments}`. */
function gatherLine(children, line) {
  for (const child of children) {
    const point = child.trkpt ?? child.rtept;
    if (point) line.segments.at(-1).push(readPoint(point, child[':@']));
    else if (child.name) line.name = textOf(child.name).trim();
    else if (child.type) line.type = textOf(child.type).trim();
    else {
      entryFor(child, line.segments, []);
      gatherLine(child.trkseg, line);
    }
  }
}

function* gather(slices) {
  const found = { tracks: [], routes: [], bookmarks: [] };
  const newLine = () => ({ name: '', type: '', segments: [[]] });
  yield* inBatches(slices.length, 1, (index) => {
    for (const node of parseSlice(slices[index])) {
      if (node.trk) gatherLine(node.trk, entryFor(node, found.tracks, newLine()));
      else if (node.rte) gatherLine(node.rte, entryFor(node, found.routes, newLine()));
      else found.bookmarks.push(readPoint(node.wpt, node[':@']));
    }
  });
  return found;
}

function* asTrack(activity, segments) {
  return { activity, segments, ...(yield* measureTrack(segments)) };
}

/** Names and measures the lines that have points. */
function* completeLines(lines, fallbackName, complete) {
  const items = [];
  for (const [index, line] of lines.entries()) {
    const [from, to] = [index / lines.length, (index + 1) / lines.length];
    yield from;
    const segments = line.segments.filter((segment) => segment.length > 0);
    if (segments.length === 0) continue;
    const item = yield* asStage(complete(activityOfType(line.type), segments), from, to);
    items.push({ name: line.name || fallbackName, ...item });
  }
  return items;
}

function* slicesOf(bytes) {
  return yield* asStage(sliceGpx(yield* asStage(decode(bytes), 0, 0.2)), 0.2, 1);
}

/**
 * A job that reads a whole GPX file, or throws a `GpxError`. It answers:
 * - `tracks`: `{name, activity, segments}` with a track's figures;
 * - `routes`: `{name, activity, waypoints, geometry}` with a route's figures;
 * - `bookmarks`: `{name, lat, lon, ele?}`.
 *
 * @param {Uint8Array} bytes
 * @param {string} fileName Names whatever has no name of its own.
 */
export function* readGpx(bytes, fileName) {
  checkGpxSize(bytes.length);
  if (bytes.length === 0) throw notGpx('it is empty');
  const found = yield* asStage(gather(yield* asStage(slicesOf(bytes), 0, 0.2)), 0.2, 0.92);
  const fallbackName = fileName.replace(/\.gpx(\.\w+)?$/i, '').trim() || 'Imported';
  const tracks = yield* asStage(completeLines(found.tracks, fallbackName, asTrack), 0.92, 0.97);
  const routes = yield* asStage(completeLines(found.routes, fallbackName, trackAsRoute), 0.97, 1);
  const { bookmarks } = found;
  for (const bookmark of bookmarks) bookmark.name ||= fallbackName;
  if (tracks.length + routes.length + bookmarks.length === 0) {
    throw new GpxError('This GPX file holds no tracks, routes or waypoints.');
  }
  return { tracks, routes, bookmarks };
}
