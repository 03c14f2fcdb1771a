import LineLayer from '../../map/layers/LineLayer';
import WaypointLayer from '../../map/layers/WaypointLayer';
import { STACKING } from '../../map/stacking';
import { ink } from '../../ui/theme';

/** The route is a band, so that it still shows where the track lies right on it. */
const ROUTE_WIDTH = 13;
const TRACK_WIDTH = 4;

/** A route, and over it the runs of a track, coloured by how far they stray. */
export default function DeviationLayer({ route, runs = [] }) {
  return (
    <>
      <LineLayer
        line={route.geometry}
        color={ink.route}
        width={ROUTE_WIDTH}
        zIndex={STACKING.route}
      />
      {runs.map(({ level, line }, index) => (
        <LineLayer
          key={index}
          line={line}
          color={ink.deviations[level]}
          width={TRACK_WIDTH}
          zIndex={STACKING.track}
        />
      ))}
      <WaypointLayer waypoints={route.waypoints} />
    </>
  );
}
