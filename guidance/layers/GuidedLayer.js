import { placeToPoint } from '@tarnway/core/geo/coordinates';
import { memo } from 'react';
import LineLayer from '../../map/layers/LineLayer';
import SavedRouteLayer from '../../map/layers/SavedRouteLayer';
import { STACKING } from '../../map/stacking';
import { ink } from '../../ui/theme';

const SteadyRouteLayer = memo(SavedRouteLayer);

/** The route, the way through its next turn, and the straight line back to it for whoever is off. */
export default function GuidedLayer({ route, outlook: { place, wayBack, turnLine } }) {
  const look = wayBack
    ? {
        line: [place, wayBack.place].map(placeToPoint),
        color: ink.unrouted,
        width: 4,
        isDashed: true,
      }
    : { line: turnLine, color: ink.turn };
  return (
    <>
      <SteadyRouteLayer route={route} />
      <LineLayer key={look.color} {...look} zIndex={STACKING.track} />
    </>
  );
}
