import PlannedLineLayer from '../../map/layers/PlannedLineLayer';
import PositionLayer from '../../map/layers/PositionLayer';
import ScrubLayer from '../../map/layers/ScrubLayer';
import WaypointLayer from '../../map/layers/WaypointLayer';
import BookmarkLayer from '../../places/layers/BookmarkLayer';
import PoiLayer from '../../places/layers/PoiLayer';
import { useServices } from '../../services/ServicesContext';

/** The plan, and every pin that a tap makes a waypoint of. `placing` comes from usePlacing. */
export default function PlanLayers({ waypoints, route, placing, scrubbed, onZoom }) {
  const { planner } = useServices();
  return (
    <>
      {route && <PlannedLineLayer route={route} />}
      <PoiLayer onPress={placing.place} />
      <BookmarkLayer
        onPress={placing.place}
        onZoom={onZoom}
        onPressPile={([first]) => placing.place(first)}
      />
      <WaypointLayer waypoints={waypoints} onPress={placing.startMove} onMove={planner.move} />
      <PositionLayer onPress={placing.place} />
      <ScrubLayer scrubbed={scrubbed} />
    </>
  );
}
