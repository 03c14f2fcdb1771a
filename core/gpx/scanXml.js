import { notGpx } from './limits.js';

const TAGS_PER_BATCH = 1500;
const DEEPEST_NESTING = 100;

const NAME = String.raw`((?:[\w.-]+:)?([^\s<>/!?"'=]+))`;
const ATTRIBUTES = String.raw`((?:\s+[^\s<>/"'=]+\s*=\s*(?:"[^"<]*"|'[^'<]*')){0,200})`;
/** With the text and the end tag, if the element holds nothing else. */
const START_TAG = new RegExp(String.raw`<${NAME}${ATTRIBUTES}\s*(?:/>|>(?:([^<]*)</\1>)?)`, 'y');
const END_TAG = /<\/([^\s>]+)\s*>/y;
const DOCUMENT_TYPE = /<!DOCTYPE[^>[]*(?:\[[^\]]*\]\s*)?>/y;

/** Markup that is no tag, and may hold text that looks like one. */
const ASIDES = [
  ['<!--', '-->'],
  ['<![CDATA[', ']]>'],
  ['<?', '?>'],
];

/** An `&` that starts no reference, or a control character. */
const FORBIDDEN = /&(?!(?:amp|lt|gt|quot|apos|#\d+|#x[\da-fA-F]+);)|[^\t\n\r -\uFFFF]/;

const lineAt = (text, at) => text.slice(0, at).split('\n').length;

function endOfAside(text, start) {
  DOCUMENT_TYPE.lastIndex = start;
  if (DOCUMENT_TYPE.test(text)) return DOCUMENT_TYPE.lastIndex;
  const [opening, closing] = ASIDES.find(([mark]) => text.startsWith(mark, start)) ?? [];
  const closingAt = opening ? text.indexOf(closing, start + opening.length) : -1;
  if (closingAt < 0) throw notGpx();
  return closingAt + closing.length;
}

function checkCharacters(text, start, end) {
  const found = FORBIDDEN.exec(text.slice(start, end));
  if (!found) return;
  const line = lineAt(text, start + found.index);
  if (found[0] === '&') throw notGpx(`the & in line ${line} must be written as &amp;`);
  throw notGpx(`line ${line} holds a control character`);
}

/**
 * A job that refuses text which is not well-formed XML. On its way it calls `open(name, attributes)`
 * and `close(contentStart, contentEnd)` for each element. The name comes without its prefix.
 */
export function* scanXml(text, { open, close }) {
  const parents = [];
  let hasRoot = false;
  let checkedTo = 0;

  const goesOnAt = (at) => notGpx(`it goes on after its end, in line ${lineAt(text, at)}`);

  function passEndTag(start) {
    END_TAG.lastIndex = start;
    const parent = parents.pop();
    if (!parent || END_TAG.exec(text)?.[1] !== parent.fullName) throw notGpx();
    close(parent.contentStart, start);
    return END_TAG.lastIndex;
  }

  function passAside(start) {
    const end = endOfAside(text, start);
    checkCharacters(text, checkedTo, start);
    checkedTo = end;
    return end;
  }

  function passMarkup(start) {
    if (text[start + 1] === '/') return passEndTag(start);
    START_TAG.lastIndex = start;
    const tag = START_TAG.exec(text);
    if (!tag) return passAside(start);
    const { 1: fullName, 2: name, 3: attributes, 4: content } = tag;
    const end = START_TAG.lastIndex;
    if (parents.length === 0 && hasRoot) throw goesOnAt(start);
    if (parents.length === DEEPEST_NESTING) throw notGpx();
    hasRoot = true;
    open(name, attributes);
    const contentEnd = end - fullName.length - '</>'.length;
    if (content !== undefined) close(contentEnd - content.length, contentEnd);
    else if (text[end - 2] === '/') close(end, end);
    else parents.push({ fullName, contentStart: end });
    return end;
  }

  for (let at = 0, count = 1; at < text.length; count++) {
    const found = text.indexOf('<', at);
    const start = found < 0 ? text.length : found;
    const strayAt = parents.length === 0 ? text.slice(at, start).search(/\S/) : -1;
    if (strayAt >= 0) throw hasRoot ? goesOnAt(at + strayAt) : notGpx();
    at = found < 0 ? start : passMarkup(start);
    if (count % TAGS_PER_BATCH === 0) {
      checkCharacters(text, checkedTo, at);
      checkedTo = at;
      yield at / text.length;
    }
  }
  if (parents.length > 0) throw notGpx();
  checkCharacters(text, checkedTo, text.length);
}
