import { checkPointCount, notGpx } from './limits.js';

const SLICE_CHARS = 16_000;
const TAGS_PER_BATCH = 2000;

const element = (children) => ({ children: new Map(Object.entries(children)) });
const VALUE = { ...element({}), isValue: true };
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

const TAG = /<\/?(?:[\w.-]+:)?([^\s<>/!?"']+)(?=[\s/>])[^<>"']*(?:(?:"[^"]*"|'[^']*')[^<>"']*)*>/y;

/** Markup that is no tag, and may hold text that looks like one. */
const ASIDES = [
  ['<!--', '-->'],
  ['<![CDATA[', ']]>'],
  ['<?', '?>'],
  ['<!', '>'],
];

function endOfAside(text, start) {
  const [opening, closing] = ASIDES.find(([mark]) => text.startsWith(mark, start)) ?? [];
  const closingAt = opening ? text.indexOf(closing, start + opening.length) : -1;
  if (closingAt < 0) throw notGpx();
  return closingAt + closing.length;
}

/** Copies the elements that are read into slices, as their tags are met. */
function createSlicer(text) {
  const slices = [];
  const root = { name: '', kind: DOCUMENT, start: 0, parent: null };
  let current = root;
  let pieces = [];
  let sliceChars = 0;
  let pointCount = 0;

  function copy(start, end) {
    pieces.push(text.slice(start, end));
    sliceChars += end - start;
  }

  function cut() {
    const reopened = [];
    for (let open = current; open !== root; open = open.parent) {
      pieces.push(`</${open.name}>`);
      reopened.unshift(`<${open.name} continued="true">`);
    }
    slices.push(pieces.join(''));
    pieces = reopened;
    sliceChars = 0;
  }

  return {
    open(name, start, end) {
      const kind = current.kind.children.get(name) ?? UNREAD;
      if (kind.isPoint) checkPointCount(++pointCount);
      if (kind !== UNREAD && !kind.isValue) copy(start, end);
      else if (name === 'trkpt' && current.kind !== UNREAD) {
        throw notGpx('a track point lies outside a track segment');
      }
      current = { name, kind, start, parent: current };
    },
    close(name, start, end) {
      const closed = current;
      if (name !== closed.name) throw notGpx();
      current = closed.parent;
      if (closed.kind === UNREAD) return;
      copy(closed.kind.isValue ? closed.start : start, end);
      if (current === root || (sliceChars > SLICE_CHARS && !current.kind.isPoint)) cut();
    },
    finish() {
      if (current !== root || slices.length === 0) throw notGpx();
      return slices;
    },
  };
}

/**
 * A job that cuts a GPX document into small, whole ones. The parser can neither pause nor notice
 * that a file is cut off, so the nesting of the tags is checked here. An element that goes on from
 * the slice before has the attribute `continued`.
 */
export function* sliceGpx(text) {
  const slicer = createSlicer(text);

  function passMarkup(start) {
    TAG.lastIndex = start;
    const name = TAG.exec(text)?.[1];
    if (!name) return endOfAside(text, start);
    const end = TAG.lastIndex;
    if (text[start + 1] === '/') slicer.close(name, start, end);
    else slicer.open(name, start, end);
    if (text[end - 2] === '/') slicer.close(name, end, end);
    return end;
  }

  for (let at = text.indexOf('<'), count = 1; at >= 0; count++) {
    if (count % TAGS_PER_BATCH === 0) yield at / text.length;
    at = text.indexOf('<', passMarkup(at));
  }
  return slicer.finish();
}
