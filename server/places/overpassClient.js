// https://wiki.openstreetmap.org/wiki/Overpass_API/Overpass_QL
import { z } from 'zod';
import { latitude, longitude } from '../http/schemas.js';
import { describePlace } from './describePlace.js';
import { kindOf, POI_TAGS } from './kindOf.js';

const position = z.object({ lat: latitude, lon: longitude });

const overpassAnswer = z.object({
  // A query that ran out of time or memory still answers 200, with a remark and part of the data.
  remark: z.string().optional(),
  elements: z.array(
    position.partial().extend({
      type: z.enum(['node', 'way', 'relation']),
      id: z.number(),
      center: position.optional(),
      tags: z.record(z.string(), z.string()).default({}),
    }),
  ),
});

function queryFor([west, south, east, north], timeoutS) {
  const filters = POI_TAGS.map(({ key, values }) => `nwr["${key}"~"^(${values.join('|')})$"];`);
  const box = [south, west, north, east].join(',');
  return `[out:json][timeout:${timeoutS}][bbox:${box}];(${filters.join('')});out center;`;
}

/**
 * Asks an Overpass server for the points of interest in a box. Its errors never hold the box.
 * @returns {Promise<import('@tarnway/core/places/kinds').Poi[]>}
 */
export async function askOverpass({ url, bbox, terrain, timeoutS, signal }) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'User-Agent': 'Tarnway server' },
    body: new URLSearchParams({ data: queryFor(bbox, timeoutS) }),
    signal,
  });
  const body = await response.json().catch(() => null);
  if (!response.ok) throw new Error(`Overpass answered ${response.status}`);
  const { data } = overpassAnswer.safeParse(body);
  if (!data || data.remark) throw new Error('Overpass gave no complete answer');

  return data.elements.flatMap((element) => {
    const { type, id, tags } = element;
    const { lat, lon } = element.center ?? element;
    const kind = kindOf(tags);
    if (!kind || lat === undefined) return [];
    return describePlace({ osmId: `${type}/${id}`, kind, tags, lat, lon }, terrain).poi ?? [];
  });
}
