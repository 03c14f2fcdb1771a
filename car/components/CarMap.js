import { useState } from 'react';
import GuidedLayer from '../../guidance/layers/GuidedLayer';
import { PLACE_ZOOM } from '../../map/camera';
import OutdoorMap from '../../map/components/OutdoorMap';
import CachedTileLayer from '../../map/layers/CachedTileLayer';
import OfflineAreasLayer from '../../map/layers/OfflineAreasLayer';
import PositionLayer from '../../map/layers/PositionLayer';
import SavedRouteLayer from '../../map/layers/SavedRouteLayer';
import { STACKING } from '../../map/stacking';
import IncidentLayer from '../../map/traffic/IncidentLayer';
import { useServices } from '../../services/ServicesContext';
import useRegion from '../../services/useRegion';
import { originOf } from '../suggestions';

/** The aerial map, whatever the layer picker says. `view` is that of `useViewpoint`. */
export default function CarMap({ state, view, onIncidentPress }) {
  const { stage, showsRoads, route, drive, traffic } = state;
  const region = useRegion();
  const [center] = useState(originOf(useServices()));
  const ground = (
    <>
      <OfflineAreasLayer />
      {showsRoads && region && (
        <CachedTileLayer layer="roads" region={region} zIndex={STACKING.roadTiles} />
      )}
    </>
  );
  return (
    <OutdoorMap
      ref={view.mapRef}
      isSatellite
      ground={ground}
      initialCamera={{ center, zoom: PLACE_ZOOM }}
      covered={view.frame?.padding}
      onPan={view.viewpoint.release}
      onSettle={view.viewpoint.settle}
    >
      {stage === 'driving' ? (
        <GuidedLayer route={route} outlook={drive.outlook} />
      ) : (
        route && <SavedRouteLayer route={route} />
      )}
      <IncidentLayer incidents={traffic.incidents} onPress={onIncidentPress} />
      <PositionLayer zIndex={STACKING.chosenPin} />
    </OutdoorMap>
  );
}
