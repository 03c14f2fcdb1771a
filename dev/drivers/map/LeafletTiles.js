import L from 'leaflet';
import { useCallback } from 'react';
import { useLeafletLayer } from './leafletParts';

export default function LeafletTiles({ urlTemplate, zIndex }) {
  const createLayer = useCallback((pane) => L.tileLayer(urlTemplate, { pane }), [urlTemplate]);
  useLeafletLayer(createLayer, zIndex);
  return null;
}
