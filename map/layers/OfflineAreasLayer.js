import { isBaseLayer } from '@tarnway/core/cartography/layers';
import { useMemo } from 'react';
import { useHeldAreas } from '../../services/useAreas';
import useOffline from '../../services/useOffline';
import useAreaLayers from '../hooks/useAreaLayers';
import useMapDriver from '../hooks/useMapDriver';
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
  const lacking = useAreaLayers().filter((layers) => !layers.includes(base));
  const standIns = [...new Set(lacking.flatMap((layers) => layers.find(isBaseLayer) ?? []))];
  const cells = useMemo(() => [...new Set(areas.flatMap((area) => [...area.cells]))], [areas]);
  // Offline, a map that saves its own tiles fills its gaps with blurred ones, which would hide these.
  const liesOnTop = (useMapDriver().savesTiles && isOffline) || standIns.length > 0;
  const zIndex = liesOnTop ? STACKING.areaTilesOnTop : STACKING.areaTiles;
  return (
    <>
      {standIns.map((layer) => (
        <AreaTileLayer key={layer} layer={layer} zIndex={STACKING.standInTiles} />
      ))}
      {base && <AreaTileLayer key={zIndex} layer={base} zIndex={zIndex} />}
      {isOffline && <AreaEdgeLayer cells={cells} />}
    </>
  );
}
