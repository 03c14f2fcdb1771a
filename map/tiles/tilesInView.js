import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@tarnway/core/cartography/layers';
import { latToWorldY, lonToWorldX } from '@tarnway/core/geo/mercator';

function tileRange([west, south, east, north], zoom) {
  const tileAt = (share) => Math.min(Math.floor(share * 2 ** zoom), 2 ** zoom - 1);
  return {
    left: tileAt(lonToWorldX(west)),
    top: tileAt(latToWorldY(north)),
    right: tileAt(lonToWorldX(east)),
    bottom: tileAt(latToWorldY(south)),
  };
}

function tilesAtZoom(viewBbox, regionBbox, zoom) {
  const view = tileRange(viewBbox, zoom);
  const region = tileRange(regionBbox, zoom);
  const tiles = [];
  for (let x = Math.max(view.left, region.left); x <= Math.min(view.right, region.right); x++) {
    for (let y = Math.max(view.top, region.top); y <= Math.min(view.bottom, region.bottom); y++) {
      tiles.push(`${zoom}/${x}/${y}`);
    }
  }
  return tiles;
}

/** The `z/x/y` of each tile in a view that shows something of the region. */
export function tilesInView(viewBbox, regionBbox, zooms) {
  return [...new Set(zooms)]
    .filter((zoom) => zoom >= MIN_TILE_ZOOM && zoom <= MAX_TILE_ZOOM)
    .flatMap((zoom) => tilesAtZoom(viewBbox, regionBbox, zoom));
}
