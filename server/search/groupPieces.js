import { growBbox } from '@tarnway/core/geo/bbox';
import { foldText } from '@tarnway/core/places/fold';
import { indexBoxes } from '../places/boxIndex.js';

/** Kinds that continue one another under one name, as a street does in its pavements. */
const FAMILIES = { trail: 'street', stream: 'river', neighbourhood: 'district' };

/** Pieces of one name that lie closer than this are one place. */
const MAX_GAP_M = {
  street: 400,
  river: 3000,
  route: 3000,
  piste: 500,
  district: 500,
  busStop: 400,
  station: 400,
  lift: 200,
};
const DEFAULT_MAX_GAP_M = 80;

const familyOf = ({ kind }) => FAMILIES[kind] ?? kind;

function chainsOf(namesakes) {
  if (namesakes.length === 1) return [namesakes];
  const gapM = MAX_GAP_M[familyOf(namesakes[0])] ?? DEFAULT_MAX_GAP_M;
  const overlapping = indexBoxes(namesakes, ({ bbox }) => bbox);
  const ungrouped = new Set(namesakes);
  const chains = [];
  for (const first of ungrouped) {
    ungrouped.delete(first);
    const chain = [first];
    for (const piece of chain) {
      for (const neighbour of overlapping(growBbox(piece.bbox, gapM))) {
        if (ungrouped.delete(neighbour)) chain.push(neighbour);
      }
    }
    chains.push(chain);
  }
  return chains;
}

/**
 * Gathers the elements that are one place to a person: the many ways of a long street, the two
 * sides of a bus stop, or a hut mapped both as a point and as a building.
 *
 * @param {import('../places/readPlaces.js').MappedPlace[]} places
 */
export function groupPieces(places) {
  const byName = new Map();
  for (const place of places) {
    const key = place.name ? `${familyOf(place)} ${foldText(place.name)}` : place.osmId;
    if (!byName.has(key)) byName.set(key, []);
    byName.get(key).push(place);
  }
  return [...byName.values()].flatMap(chainsOf);
}
