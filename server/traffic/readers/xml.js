import { XMLParser } from 'fast-xml-parser';

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: (name) => !['id', 'type', 'gen', 'srsName', 'srsDimension'].includes(name),
  attributeNamePrefix: '@',
  parseTagValue: false,
  htmlEntities: true,
  jPath: false,
});

/** Throws unless the text is whole and well-formed. Names lose their prefixes. */
export const parseXml = (text) => parser.parse(text, true);

/** An element that may come any number of times, as a list. */
export const listOf = (elements) => [elements ?? []].flat();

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
