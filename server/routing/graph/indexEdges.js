import Flatbush from 'flatbush';

/** @returns {Uint8Array} The graph's `edgeBoxes`. */
export function indexEdges({ pointStarts, lons, lats }) {
  const edgeCount = pointStarts.length - 1;
  if (edgeCount === 0) return new Uint8Array(0);
  const boxes = new Flatbush(edgeCount, undefined, Int32Array);
  for (let edge = 0; edge < edgeCount; edge++) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let point = pointStarts[edge]; point < pointStarts[edge + 1]; point++) {
      west = Math.min(west, lons[point]);
      east = Math.max(east, lons[point]);
      south = Math.min(south, lats[point]);
      north = Math.max(north, lats[point]);
    }
    boxes.add(west, south, east, north);
  }
  boxes.finish();
  return new Uint8Array(boxes.data);
}
