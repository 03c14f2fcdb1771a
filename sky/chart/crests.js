import { pairText } from './skyFrame';

/** Which of `ink.sky.crests` a Ridge is drawn in. */
export function crestKindOf({ isPartial, forest }) {
  if (isPartial) return 'partial';
  return { true: 'forest', false: 'open', null: 'unmapped' }[forest];
}

/** SVG paths of a skyline: the `ground`, the `canopy` behind it, and its `crests` by kind. */
export function outlineSkyline(frame, skyline) {
  const columns = skyline.ridges
    .map((ridge) => ({
      kind: crestKindOf(ridge),
      x: frame.x(ridge.azimuth),
      y: frame.y(skyline.altitudeAt(ridge.azimuth)),
      bareY: frame.y(skyline.bareAltitudeAt(ridge.azimuth)),
    }))
    .sort((a, b) => a.x - b.x);
  // The ridge at one's back closes the circle, on both sides.
  columns.push({ ...columns[0], x: frame.width - columns[0].x });

  const crests = {};
  columns.forEach((column, i) => {
    const halfwayTo = (other = column) =>
      pairText({ x: (column.x + other.x) / 2, y: (column.y + other.y) / 2 });
    const line = `M${halfwayTo(columns[i - 1])}L${pairText(column)}L${halfwayTo(columns[i + 1])}`;
    crests[column.kind] = (crests[column.kind] ?? '') + line;
  });
  const areaUnder = (spots) => `M${spots.map(pairText).join('L')}V${frame.height}H${spots[0].x}Z`;
  return {
    crests,
    canopy: areaUnder(columns),
    ground: areaUnder(columns.map(({ x, bareY }) => ({ x, y: bareY }))),
  };
}
