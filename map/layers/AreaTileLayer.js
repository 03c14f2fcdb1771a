import { DEEPEST_AREA_ZOOM } from '@tarnway/core/areas/areaTiles';
import { useServices } from '../../services/ServicesContext';
import { useHeldAreas } from '../../services/useAreas';
import useMapDriver from '../hooks/useMapDriver';

/** One layer's tiles from all downloaded areas. */
export default function AreaTileLayer({ layer, zIndex }) {
  const { Tiles } = useMapDriver();
  const folderUri = useServices().areas.uriOfLayer(layer);
  const latest = useHeldAreas().find(({ layers }) => layers.includes(layer));
  if (!latest) return null;
  return (
    <Tiles
      key={latest.savedAt}
      urlTemplate={`${folderUri}/{z}/{x}/{y}.png`}
      folderUri={folderUri}
      isOffline
      deepestZoom={DEEPEST_AREA_ZOOM}
      zIndex={zIndex}
    />
  );
}
