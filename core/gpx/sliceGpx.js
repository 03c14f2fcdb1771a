import { checkPointCount, notGpx } from './limits.js';

const PIECES_PER_SLICE = 800;
const TAGS_PER_BATCH = 2000;
const LONGEST_VALUE_CHARS = 100_000;
const DEEPEST_NESTING = 100;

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

/** Any tag. It captures the name without its prefix, and up to 200 attributes. */
const TAG =
  /<\/?(?:[\w.-]+:)?([^\s<>/!?"']+)(?=[\s/>])([^<>/"']*(?:(?:"[^"]*"|'[^']*')[^<>/"']*){0,200})\/?>/y;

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
  const root = { name: '', kind: DOCUMENT, depth: 0, parent: null };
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
    open(name, attributes, contentStart) {
      const kind = current.kind.children.get(name) ?? UNREAD;
      if (kind.isPoint) {
        checkPointCount(++pointCount);
        pieces.push(`<${name}${attributes}`);
      } else if (name === 'trkpt' && current.kind !== UNREAD) {
        throw notGpx('a track point lies outside a track segment');
      } else if (kind !== UNREAD && kind !== VALUE) pieces.push(`<${name}>`);
      if (current.depth === DEEPEST_NESTING) throw notGpx();
      current = { name, kind, contentStart, depth: current.depth + 1, parent: current };
    },
    close(name, contentEnd) {
      const closed = current;
      if (name !== closed.name) throw notGpx();
      current = closed.parent;
      if (closed.kind === VALUE) copyValue(name, text.slice(closed.contentStart, contentEnd));
      else if (closed.kind !== UNREAD) copyEnd(closed);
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
 * the slice before has the attribute `continued`. A point's plain values become its attributes,
 * which the parser reads twice as fast as elements.
 */
export function* sliceGpx(text) {
  const slicer = createSlicer(text);

  function passMarkup(start) {
    TAG.lastIndex = start;
    const tag = TAG.exec(text);
    if (!tag) return endOfAside(text, start);
    const name = tag[1];
    const end = TAG.lastIndex;
    if (text[start + 1] === '/') slicer.close(name, start);
    else slicer.open(name, tag[2], end);
    if (text[end - 2] === '/') slicer.close(name, end);
    return end;
  }

  for (let at = text.indexOf('<'), count = 1; at >= 0; count++) {
    if (count % TAGS_PER_BATCH === 0) yield at / text.length;
    at = text.indexOf('<', passMarkup(at));
  }
  return slicer.finish();
}
