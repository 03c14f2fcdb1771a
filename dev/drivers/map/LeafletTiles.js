import L from 'leaflet';
import { useCallback } from 'react';
import { isTileFile, readTileFile } from '../tileFiles';
import { useLeafletLayer } from './leafletParts';

async function showTileFile(image, uri) {
  const content = await readTileFile(uri);
  if (!content) throw new Error(`There is no ${uri}.`);
  image.src = URL.createObjectURL(new Blob([content]));
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
}

const TileFileLayer = L.TileLayer.extend({
  createTile(coords, done) {
    const image = Object.assign(new Image(), { alt: '' });
    showTileFile(image, this.getTileUrl(coords)).then(
      () => done(null, image),
      (error) => done(error, image),
    );
    return image;
  },
});

export default function LeafletTiles({ urlTemplate, deepestZoom, zIndex }) {
  const createLayer = useCallback(
    (pane) => {
      const Layer = isTileFile(urlTemplate) ? TileFileLayer : L.TileLayer;
      return new Layer(urlTemplate, { pane, maxNativeZoom: deepestZoom });
    },
    [urlTemplate, deepestZoom],
  );
  useLeafletLayer(createLayer, zIndex);
  return null;
}
