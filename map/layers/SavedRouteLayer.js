import PlannedLineLayer from './PlannedLineLayer';
import WaypointLayer from './WaypointLayer';

export default function SavedRouteLayer({ route }) {
  return (
    <>
      <PlannedLineLayer route={route} />
      <WaypointLayer waypoints={route.waypoints} />
    </>
  );
}
