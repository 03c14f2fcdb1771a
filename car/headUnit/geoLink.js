import { coordinatesHit } from '../../places/search';

const LABELLED = /^(.*?)\((.*)\)$/;

/**
 * What a `geo:` link from the car's voice assistant or another app asks for: a `place`, or else a
 * `text` to search for. In such a link, 0,0 stands for no position.
 */
export function readGeoLink(uri) {
  const [path, query = ''] = uri.replace(/^geo:/i, '').split('?');
  const text = (new URLSearchParams(query).get('q') ?? '').trim();
  const [, spot = text, label] = LABELLED.exec(text) ?? [];
  const named = (hit, name) => hit && (hit.lat || hit.lon) && { ...hit, name: name || hit.name };
  const place = named(coordinatesHit(spot), label) || named(coordinatesHit(`geo:${path}`), text);
  return place ? { place } : { text };
}
