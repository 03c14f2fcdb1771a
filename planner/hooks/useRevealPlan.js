import { bboxOfLine } from '@tarnway/core/geo/bbox';
import { placeToPoint } from '@tarnway/core/geo/coordinates';
import { useEffect, useRef } from 'react';
import useSideColumn from '../../map/hooks/useSideColumn';
import useOffline from '../../services/useOffline';
import { size, space } from '../../ui/theme';

const CLEAR_OF_BUTTONS = { right: size.mapButton, bottom: size.mapButton + space.section };
const OFFLINE_BANNER_ROOM = 56;

/** Brings the whole plan into view at first, and after each call of the returned function. */
export default function useRevealPlan(mapRef, { waypoints }, { route, isRouting }) {
  const isDue = useRef(true);
  const isSideways = useSideColumn() !== null;
  const top = useOffline() && !isSideways ? OFFLINE_BANNER_ROOM : 0;
  useEffect(() => {
    if (!isDue.current || isRouting) return;
    const points = [...waypoints.map(placeToPoint), ...(route?.geometry ?? [])];
    if (points.length === 1) mapRef.current.move({ center: waypoints[0] });
    if (points.length > 1) mapRef.current.fit(bboxOfLine(points), { ...CLEAR_OF_BUTTONS, top });
    isDue.current = waypoints.length > 1 && !route;
  }, [mapRef, waypoints, route, isRouting, top]);
  return () => (isDue.current = true);
}
