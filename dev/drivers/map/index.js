import 'leaflet/dist/leaflet.css';
import LeafletArea from './LeafletArea';
import LeafletLine from './LeafletLine';
import LeafletPin from './LeafletPin';
import LeafletSurface from './LeafletSurface';
import LeafletTiles from './LeafletTiles';

/** @type {import('../../../drivers/map').MapDriver} */
export const map = {
  Surface: LeafletSurface,
  survivesHiding: true,
  Tiles: LeafletTiles,
  savesTiles: false,
  enlargesTiles: true,
  tileZoomsAt: (zoom) => [Math.round(zoom)],
  Line: LeafletLine,
  Area: LeafletArea,
  Pin: LeafletPin,
};
