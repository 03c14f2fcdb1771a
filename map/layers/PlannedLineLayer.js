import { useMemo } from 'react';
import { ink } from '../../ui/theme';
import { STACKING } from '../stacking';
import LineLayer from './LineLayer';

const ROUTED = { color: ink.route };
const UNROUTED = { color: ink.unrouted, width: 4, isDashed: true };

function stretchesOf(geometry, legs) {
  if (!legs) return [{ line: geometry, ...ROUTED }];
  return legs.map((leg) => ({
    line: geometry.slice(leg.startIndex, leg.endIndex + 1),
    ...(leg.unrouted ? UNROUTED : ROUTED),
  }));
}

/** A route's blue line. Unrouted legs are grey and dashed. */
export default function PlannedLineLayer({ route: { geometry, legs } }) {
  const stretches = useMemo(() => stretchesOf(geometry, legs), [geometry, legs]);
  return stretches.map((stretch, index) => (
    <LineLayer key={index} {...stretch} zIndex={STACKING.route} />
  ));
}
