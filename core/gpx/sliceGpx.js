import { checkPointCount, notGpx } from './limits.js';
import { scanXml } from './scanXml.js';

const PIECES_PER_SLICE = 800;
const LONGEST_VALUE_CHARS = 100_000;

const element = (children) => ({ children: new Map(Object.entries(children)) });
const VALUE = element({});
const UNREAD = element({});
const point = (children) => ({ ...element(children), isPoint: true });

/** The elements that are read. The rest, such as extensions, never reach the parser. */
const DOCUMENT = element({
  gpx: element({
    wpt: point({ name: VALUE, ele: VALUE }),
    rte: element({ name: VALUE, type: VALUE, rtept: point({ ele: VALUE }) }),
    trk: element({
      name: VALUE,
      type: VALUE,
      trkseg: element({ trkpt: point({ ele: VALUE, time: VALUE }) }),
    }),
  }),
});

/** Copies the elements that are read into slices, as their tags are met. */
function createSlicer(text) {
  const slices = [];
  const root = { name: '', kind: DOCUMENT, parent: null };
  let current = root;
  let pieces = [];
  let pointChildren = '';
  let pointCount = 0;

  function cut() {
    let reopened = '';
    for (let open = current; open !== root; open = open.parent) {
      pieces.push(`</${open.name}>`);
      reopened = `<${open.name} continued="true">${reopened}`;
    }
    slices.push(pieces.join(''));
    pieces = [reopened];
  }

  function copyValue(name, content) {
    if (content.length > LONGEST_VALUE_CHARS) throw notGpx(`one <${name}> is far too long`);
    if (!current.kind.isPoint) pieces.push(`<${name}>${content}</${name}>`);
    else if (/[<"]/.test(content)) pointChildren += `<${name}>${content}</${name}>`;
    else pieces.push(` ${name}="${content}"`);
  }

  function copyEnd({ name, kind }) {
    if (!kind.isPoint) pieces.push(`</${name}>`);
    else pieces.push(pointChildren ? `>${pointChildren}</${name}>` : '/>');
    pointChildren = '';
    if (current === root || pieces.length > PIECES_PER_SLICE) cut();
  }

  return {
    slices,
    open(name, attributes) {
      const kind = current.kind.children.get(name) ?? UNREAD;
      if (kind.isPoint) {
        checkPointCount(++pointCount);
        pieces.push(`<${name}${attributes}`);
      } else if (name === 'trkpt' && current.kind !== UNREAD) {
        throw notGpx('a track point lies outside a track segment');
      } else if (kind !== UNREAD && kind !== VALUE) pieces.push(`<${name}>`);
      current = { name, kind, parent: current };
    },
    close(contentStart, contentEnd) {
      const closed = current;
      current = closed.parent;
      if (closed.kind === VALUE) copyValue(closed.name, text.slice(contentStart, contentEnd));
      else if (closed.kind !== UNREAD) copyEnd(closed);
    },
  };
}

/**
 * A job that cuts a GPX document into small, whole ones, since the parser can neither pause nor
 * notice that a file is broken. An element that goes on from the slice before has the attribute
 * `continued`. A point's plain values become its attributes, which the parser reads twice as fast
 * as elements.
 */
export function* sliceGpx(text) {
  const slicer = createSlicer(text);
  yield* scanXml(text, slicer);
  if (slicer.slices.length === 0) throw notGpx();
  return slicer.slices;
}
