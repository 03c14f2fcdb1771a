import { DEEPEST_AREA_ZOOM } from '@tarnway/core/areas/areaTiles';
import { isBaseLayer } from '@tarnway/core/cartography/layers';
import { MAX_ZOOM } from '../../map/camera';
import { isOffline } from '../../services/connection';
import { savedTileTemplate } from '../../services/savedTiles';
import { areasAt } from '../../services/heldAreas';

function areaTemplate({ areas, drivers }, place) {
  const held = areasAt(areas.store.getState().held, place);
  const base = held.flatMap(({ layers }) => layers).find(isBaseLayer);
  return base && savedTileTemplate(drivers.map, areas.uriOfLayer(base));
}

function roadsTemplate({ connection, drivers, knownRegion, tileCache }) {
  const { region } = knownRegion.getState();
  if (!region) return null;
  const addresses = tileCache.addressesOf('roads', region.version);
  if (!isOffline(connection.getState())) return addresses.servedTemplate;
  return savedTileTemplate(drivers.map, addresses.folderUri);
}

/**
 * The head unit's one layer of tiles: its `urlTemplate`, if any, and the `deepestZoom` that it has.
 * Offline there are no aerial pictures, so a downloaded area's map takes their place.
 */
export function chooseTiles(services, { showsRoads, vehicle }) {
  const ofArea =
    isOffline(services.connection.getState()) && vehicle && areaTemplate(services, vehicle);
  if (ofArea) return { urlTemplate: ofArea, deepestZoom: DEEPEST_AREA_ZOOM };
  return { urlTemplate: showsRoads ? roadsTemplate(services) : null, deepestZoom: MAX_ZOOM };
}
