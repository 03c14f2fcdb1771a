import { isBaseLayer } from '@tarnway/core/cartography/layers';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import useOffline from '../../services/useOffline';
import useAreaLayers from '../hooks/useAreaLayers';
import useKeepViewedTiles from '../hooks/useKeepViewedTiles';
import useMapDriver from '../hooks/useMapDriver';
import { STACKING } from '../stacking';
import AreaTileLayer from './AreaTileLayer';

/** One layer of our tiles: from the server, or from the disk where the server can't be reached. */
export default function CachedTileLayer({ layer, region, zIndex }) {
  const { Tiles, savesTiles } = useMapDriver();
  const { tileCache } = useServices();
  const { redrawCount, outageCount } = useStore(tileCache.store);
  const isOffline = useOffline();
  const isInArea = useAreaLayers().flat().includes(layer);
  useKeepViewedTiles(layer, region);
  const { servedTemplate, savedTemplate, folderUri } = tileCache.addressesOf(layer, region.version);

  // A map asks again for the tiles that it missed only when their layer is mounted anew.
  const served = (
    <Tiles
      key={`served ${redrawCount}`}
      urlTemplate={servedTemplate}
      folderUri={folderUri}
      isOffline={isOffline}
      zIndex={zIndex}
    />
  );
  // An overlay has one source at a time: two see-through copies would add up to wrong colours.
  if (isInArea && !isBaseLayer(layer)) return <AreaTileLayer layer={layer} zIndex={zIndex} />;
  if (savesTiles) return served;

  // A base hides its saved copy, which shows through at once wherever a tile is slow or fails.
  if (isBaseLayer(layer)) {
    return (
      <>
        <Tiles
          key={`saved ${outageCount}`}
          urlTemplate={savedTemplate}
          zIndex={STACKING.savedBaseTiles}
        />
        {served}
      </>
    );
  }
  return isOffline ? <Tiles urlTemplate={savedTemplate} zIndex={zIndex} /> : served;
}
