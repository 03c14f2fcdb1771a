import { BASE_TILE_LAYERS, OVERLAY_TILE_LAYERS } from '@tarnway/core/cartography/layers';
import { useSetting } from '../../services/settings';
import useRegion from '../../services/useRegion';

/** The layers of our own tiles that the settings call for: overlays first, then the base. */
export default function useShownTileLayers() {
  const chosen = [useSetting('baseLayer'), ...useSetting('overlays')];
  const hasTerrain = Boolean(useRegion()?.terrainResolutionM);
  return [...OVERLAY_TILE_LAYERS, ...BASE_TILE_LAYERS].filter(
    (layer) => chosen.includes(layer) && (layer !== 'slope' || hasTerrain),
  );
}
