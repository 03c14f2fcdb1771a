/** OpenStreetMap stores positions to this many decimals, about a centimetre. */
const DECIMALS = 7;

/**
 * Collects made-up map data for `writeExtract`. Points are `[lon, lat]`, every method returns the
 * new element's id, and ways that pass through the same point share its node.
 *
 * @example
 * const sketch = createMapSketch();
 * sketch.node([11.1, 47.5], { natural: 'peak', name: 'Hochkogel' });
 * const ref = sketch.way([[11.1, 47.49], [11.1, 47.5]], { highway: 'path' });
 * sketch.relation([{ type: 'way', ref }], { type: 'route', route: 'hiking' });
 * writeExtract(file, { bbox, ...sketch.elements() });
 */
export function createMapSketch() {
  const nodesByPosition = new Map();
  const ways = [];
  const relations = [];

  /** Tags are added to those of a node that already stands there. */
  function node([lon, lat], tags) {
    const position = `${lon.toFixed(DECIMALS)},${lat.toFixed(DECIMALS)}`;
    if (!nodesByPosition.has(position)) {
      nodesByPosition.set(position, { id: nodesByPosition.size + 1, lat, lon, tags: {} });
    }
    const shared = nodesByPosition.get(position);
    Object.assign(shared.tags, tags);
    return shared.id;
  }

  function way(points, tags = {}) {
    const id = ways.length + 1;
    ways.push({ id, refs: points.map((point) => node(point)), tags });
    return id;
  }

  function relation(members, tags = {}) {
    const id = relations.length + 1;
    relations.push({ id, members, tags });
    return id;
  }

  /** A closed way, or a multipolygon where there are holes. Open rings are closed. */
  function area([outline, ...holes], tags) {
    if (holes.length === 0) return way(closed(outline), tags);
    const member = (role) => (ring) => ({ type: 'way', ref: way(closed(ring)), role });
    const members = [member('outer')(outline), ...holes.map(member('inner'))];
    return relation(members, { type: 'multipolygon', ...tags });
  }

  function closed(ring) {
    return node(ring[0]) === node(ring.at(-1)) ? ring : [...ring, ring[0]];
  }

  const elements = () => ({ nodes: [...nodesByPosition.values()], ways, relations });

  return { node, way, relation, area, elements };
}
