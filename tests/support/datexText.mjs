// DATEX II documents, written from their parts. The prefixes are arbitrary, as they are in feeds.
export const tag = (name, ...content) => `<x:${name}>${content.join('')}</x:${name}>`;

export const tags = (values) =>
  Object.entries(values)
    .map(([name, value]) => tag(name, value))
    .join('');

export const coordinates = (latitude, longitude) =>
  tag('pointCoordinates', tags({ latitude, longitude }));

export const course = (posList, system = 'EPSG:4326') =>
  `<x:gmlLineString srsName="${system}">${tag('posList', posList)}</x:gmlLineString>`;

export const words = (text) => tag('values', `<x:value lang="nl">${text}</x:value>`);

export function situation(id, parts = {}) {
  const { type = 'Accident', where = coordinates(52.1, 5.1), times = '', more = '' } = parts;
  const { header = '', validity = '', locationName = 'locationReference' } = parts;
  return tag(
    'situation',
    tag('headerInformation', header),
    `<x:situationRecord xsi:type="x:${type}" id="${id}">`,
    tag('validity', validity, tag('validityTimeSpecification', times)),
    tag(locationName, where),
    more,
    '</x:situationRecord>',
  );
}

export const publication = (publishedAt, ...situations) =>
  '<?xml version="1.0" encoding="UTF-8"?>' +
  tag('payload', tag('publicationTime', publishedAt), situations.join(''));
