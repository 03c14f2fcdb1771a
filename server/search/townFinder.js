import { growBbox } from '@tarnway/core/geo/bbox';
import { placeGapM } from '@tarnway/core/geo/distance';
import { polygonsContain } from '@tarnway/core/geo/polygon';
import { indexBoxes } from '../places/boxIndex.js';

/** How far from its centre a settlement still gives a place its address. */
const REACH_M = { city: 12_000, town: 6000, village: 4000, hamlet: 800 };
const ADMINISTRATIVE_KINDS = ['municipality', 'region', 'district'];

/** @param {import('../places/readPlaces.js').MappedPlace[]} places */
export function createTownFinder(places) {
  const bordersByKind = new Map(
    ADMINISTRATIVE_KINDS.map((kind) => {
      const shapes = places.flatMap(({ shape }) => (shape?.kind === kind ? shape : []));
      return [kind, indexBoxes(shapes, ({ bbox }) => bbox)];
    }),
  );

  function bordersAround(kind, { lat, lon }) {
    const candidates = bordersByKind.get(kind)([lon, lat, lon, lat]);
    return candidates.filter(({ polygons }) => polygonsContain(polygons, { lat, lon }));
  }

  const settlements = places
    .filter(({ kind }) => kind in REACH_M)
    .map((place) => ({ ...place, municipality: bordersAround('municipality', place)[0] }));
  const settlementsNear = indexBoxes(settlements, ({ bbox, kind }) =>
    growBbox(bbox, REACH_M[kind]),
  );

  /** The names of the place's village or town, and then of its municipality, where it has them. */
  function townsOf({ lat, lon }) {
    const [municipality] = bordersAround('municipality', { lat, lon });
    const remoteness = (town) => placeGapM(town, { lat, lon }) / REACH_M[town.kind];
    const [nearest] = settlementsNear([lon, lat, lon, lat])
      .filter((town) => town.municipality === municipality && remoteness(town) < 1)
      .sort((a, b) => remoteness(a) - remoteness(b));
    return [nearest?.name, municipality?.name].filter(Boolean);
  }

  /** The administrative shape that bears a settlement's name. */
  function borderOf(place) {
    if (!(place.kind in REACH_M)) return undefined;
    const borders = ADMINISTRATIVE_KINDS.flatMap((kind) => bordersAround(kind, place));
    return borders.find(({ name }) => name === place.name);
  }

  /** The names of the counties and countries around a settlement, which people type after it. */
  const regionsOf = (place) =>
    place.kind in REACH_M ? bordersAround('region', place).map(({ name }) => name) : [];

  return { townsOf, borderOf, regionsOf };
}
