import useRouteLight from '../../services/useRouteLight';
import LightSection from '../../ui/route/LightSection';
import LightStrip from '../../ui/route/LightStrip';
import RouteFigures from '../../ui/route/RouteFigures';
import HeightsChart from './HeightsChart';

/** A saved route's figures and elevation chart, with the light along it. */
export default function RouteProfile({ route, onScrub }) {
  const light = useRouteLight(route, route.activity);
  return (
    <>
      <RouteFigures route={route} />
      <HeightsChart item={route} onScrub={onScrub}>
        <LightStrip light={light} />
      </HeightsChart>
      <LightSection light={light} distanceM={route.distanceM} />
    </>
  );
}
