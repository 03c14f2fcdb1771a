import { isBaseLayer } from '@tarnway/core/cartography/layers';
import { useMemo } from 'react';
import { useHeldAreas } from '../../services/useAreas';
import useOffline from '../../services/useOffline';
import useAreaLayers from '../hooks/useAreaLayers';
import useMapDriver from '../hooks/useMapDriver';
import useViewport from '../hooks/useViewport';
import { STACKING } from '../stacking';
import AreaEdgeLayer from './AreaEdgeLayer';
import AreaTileLayer from './AreaTileLayer';

/**
 * The downloaded areas' copy of a `base`, and offline the line where they end. An area that lacks
 * that base shows the one it has, since any map is better than none.
 */
export default function OfflineAreasLayer({ base }) {
  const areas = useHeldAreas();
  const isOffline = useOffline();
  const basesHere = useAreaLayers(useViewport().camera.center).filter(isBaseLayer);
  const layer = basesHere.includes(base) ? base : (basesHere[0] ?? base);
  const cells = useMemo(() => [...new Set(areas.flatMap((area) => [...area.cells]))], [areas]);
  // Offline, a map that saves its own tiles fills its gaps with blurred ones, which would hide these.
  const liesOnTop = (useMapDriver().savesTiles && isOffline) || layer !== base;
  const zIndex = liesOnTop ? STACKING.areaTilesOnTop : STACKING.areaTiles;
  return (
    <>
      {layer && <AreaTileLayer key={zIndex} layer={layer} zIndex={zIndex} />}
      {isOffline && <AreaEdgeLayer cells={cells} />}
    </>
  );
}
