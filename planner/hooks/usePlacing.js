import { placeGapM } from '@tarnway/core/geo/distance';
import { indexLine } from '@tarnway/core/geo/lineIndex';
import { metresPerPoint } from '@tarnway/core/geo/mercator';
import { useMemo, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

/** A tap this many screen points from the line counts as a tap on it. */
const LINE_REACH = 10;
const WAYPOINT_REACH = 32;

function legTapped(route, place, zoom) {
  if (!route?.legs) return -1;
  const reachM = LINE_REACH * metresPerPoint(place.lat, zoom);
  const [pass] = indexLine(route.geometry).passesNear(place, reachM);
  return pass ? route.legs.findIndex((leg) => pass.index < leg.endIndex) : -1;
}

/**
 * Decides what a chosen place does to the draft. It becomes the new end, unless an `intent` is set:
 * `{type: 'move', index}` moves that waypoint, and `{type: 'add', index}` inserts before it.
 */
export default function usePlacing(draft, plan) {
  const { planner } = useServices();
  const [declared, setDeclared] = useState(null);
  // Any edit ends an intent, since its index would no longer hold.
  const intent = declared?.waypoints === draft.waypoints ? declared : null;
  const { startMove, startInsert } = useMemo(() => {
    const declare = (type) => (index) =>
      setDeclared({ type, index, waypoints: planner.draft.getState().waypoints });
    return { startMove: declare('move'), startInsert: declare('add') };
  }, [planner]);

  function place(chosen) {
    if (intent?.type === 'move') planner.move(intent.index, chosen);
    else planner.add(chosen, intent?.index);
    setDeclared(null);
  }

  function tap(tapped, zoom) {
    const leg = intent || plan.isRouting ? -1 : legTapped(plan.route, tapped, zoom);
    if (leg < 0) place(tapped);
    else planner.add(tapped, leg + 1);
  }

  /** A slow tap, as with gloves on, is still a tap. But on a waypoint it begins a drag. */
  function hold(held, zoom) {
    const reachM = WAYPOINT_REACH * metresPerPoint(held.lat, zoom);
    if (draft.waypoints.every((waypoint) => placeGapM(waypoint, held) > reachM)) tap(held, zoom);
  }

  return {
    intent,
    place,
    tap,
    hold,
    startMove,
    startInsert,
    cancel: () => setDeclared(null),
  };
}
