import { COVER } from '@tarnway/core/terrain/land';
import { readAreas } from '../region/areas/readAreas.js';
import { scanRings } from '../region/areas/scanRings.js';
import { writeBlob } from '../region/blobs.js';

const isForest = (tags) => tags.landuse === 'forest' || tags.natural === 'wood';

/** The import step that stores, for each height of the terrain, whether forest grows there. */
export function storeCover({ db, extract, outline, terrain: { grid } }) {
  if (!grid) return {};
  const cover = new Uint8Array(grid.heights.length).fill(COVER.unknown);
  const toSamples = ([lon, lat]) => [
    (lon - grid.west) * grid.samplesPerDegree,
    (grid.north - lat) * grid.samplesPerDegree,
  ];

  function mark(polygons, value) {
    for (const polygon of polygons) {
      const rings = polygon.map((ring) => ring.flatMap(toSamples));
      for (const [start, end] of scanRings(rings, grid)) cover.fill(value, start, end);
    }
  }

  mark(outline, COVER.open);
  let forests = 0;
  for (const { polygons } of readAreas(extract, isForest, ['landuse', 'natural'])) {
    mark(polygons, COVER.forest);
    forests++;
  }
  writeBlob(db, 'cover', cover);
  return { forests };
}
