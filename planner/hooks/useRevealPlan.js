import { bboxOfLine } from '@tarnway/core/geo/bbox';
import { placeToPoint } from '@tarnway/core/geo/coordinates';
import { useEffect, useRef } from 'react';
import { size, space } from '../../ui/theme';

const CLEAR_OF_BUTTONS = { right: size.mapButton, bottom: size.mapButton + space.section };

/** Brings the whole plan into view at first, and after each call of the returned function. */
export default function useRevealPlan(mapRef, { waypoints }, { route, isRouting }) {
  const isDue = useRef(true);
  useEffect(() => {
    if (!isDue.current || isRouting) return;
    const points = [...waypoints.map(placeToPoint), ...(route?.geometry ?? [])];
    if (points.length === 1) mapRef.current.move({ center: waypoints[0] });
    if (points.length > 1) mapRef.current.fit(bboxOfLine(points), CLEAR_OF_BUTTONS);
    isDue.current = waypoints.length > 1 && !route;
  }, [mapRef, waypoints, route, isRouting]);
  return () => (isDue.current = true);
}
