import { isBaseLayer } from '@tarnway/core/cartography/layers';
import { memo } from 'react';
import useRegion from '../../services/useRegion';
import useShownTileLayers from '../hooks/useShownTileLayers';
import { STACKING } from '../stacking';
import CachedTileLayer from './CachedTileLayer';
import OfflineAreasLayer from './OfflineAreasLayer';

const OVERLAY_STACKING = { slope: STACKING.slopeTiles, roads: STACKING.roadTiles };

function TileLayers() {
  const region = useRegion();
  const layers = useShownTileLayers();
  return (
    <>
      <OfflineAreasLayer base={layers.find(isBaseLayer)} />
      {region &&
        layers.map((layer) => (
          <CachedTileLayer
            key={layer}
            layer={layer}
            region={region}
            zIndex={OVERLAY_STACKING[layer] ?? STACKING.baseTiles}
          />
        ))}
    </>
  );
}

export default memo(TileLayers);
