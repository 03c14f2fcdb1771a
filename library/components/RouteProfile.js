import { estimateTimeS } from '@tarnway/core/activities';
import { useMemo } from 'react';
import useRouteLight from '../../services/useRouteLight';
import LightSection from '../../ui/route/LightSection';
import LightStrip from '../../ui/route/LightStrip';
import RouteFigures from '../../ui/route/RouteFigures';
import HeightsChart from './HeightsChart';

/** The stored time is for level ground. The terrain's climb stands beside it, as a ski tour's does. */
function withClimbTime(route, heights) {
  if (!heights?.climb?.isEstimate) return route;
  const climbTimeS = estimateTimeS(route.activity, 0, heights.climb.ascentM);
  return { ...route, geometry: heights.lines[0], climbTimeS };
}

/** A saved route's figures and elevation chart, with the light along it. */
export default function RouteProfile({ route: saved, heights, onScrub }) {
  const route = useMemo(() => withClimbTime(saved, heights), [saved, heights]);
  const light = useRouteLight(route, route.activity);
  return (
    <>
      <RouteFigures route={route} climb={heights?.climb} />
      <HeightsChart heights={heights} onScrub={onScrub}>
        <LightStrip light={light} />
      </HeightsChart>
      <LightSection light={light} route={route} />
    </>
  );
}
