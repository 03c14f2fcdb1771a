import { SaxesParser } from 'saxes';

const ATTRIBUTES = new Set(['id', 'type', 'gen', 'srsName', 'srsDimension']);
/** What people paste into a remark, such as `&nbsp;`, must not cost a country its traffic. */
const SLIP_IN_TEXT = /(undefined entity|malformed character entity|disallowed character)\.$/;
const MOST_SLIPS = 1000;

const localName = (name) => name.slice(name.indexOf(':') + 1);

function addField(element, name, value) {
  const fields = (element.fields ??= {});
  if (!Object.hasOwn(fields, name)) fields[name] = value;
  else if (Array.isArray(fields[name])) fields[name].push(value);
  else fields[name] = [fields[name], value];
}

/**
 * An element becomes an object of its children and its `@attributes`, or its text if it has neither.
 * Names lose their prefixes, and one that repeats holds a list. Throws unless the XML is whole.
 */
export function parseXml(text) {
  const parser = new SaxesParser();
  let element = { parent: null, text: '', fields: null };
  let slips = 0;
  const addText = (piece) => (element.text += piece);
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ attributes }) => {
    element = { parent: element, text: '', fields: null };
    for (const name in attributes) {
      const local = localName(name);
      if (ATTRIBUTES.has(local)) addField(element, `@${local}`, attributes[name]);
    }
  });
  parser.on('closetag', ({ name }) => {
    addField(element.parent, localName(name), element.fields ?? element.text.trim());
    element = element.parent;
  });
  parser.on('error', (error) => {
    if (!SLIP_IN_TEXT.test(error.message) || ++slips > MOST_SLIPS) throw error;
  });
  parser.write(text).close();
  return element.fields;
}

/** An element that may come any number of times, as a list. */
export function listOf(elements = []) {
  return Array.isArray(elements) ? elements : [elements];
}

/** The outermost elements of a name, at any depth below a node. */
export function findAll(node, name, found = []) {
  if (typeof node !== 'object') return found;
  for (const key in node) {
    if (key === name) listOf(node[key]).forEach((element) => found.push(element));
    else findAll(node[key], name, found);
  }
  return found;
}

export const findFirst = (node, name) => findAll(node, name)[0];
