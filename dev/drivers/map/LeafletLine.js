import L from 'leaflet';
import { useCallback } from 'react';
import { fromLine, useLeafletLayer } from './leafletParts';

export default function LeafletLine({ points, color, width, isDashed, zIndex }) {
  const createLayer = useCallback(
    (pane) =>
      L.polyline(fromLine(points), {
        pane,
        color,
        weight: width,
        interactive: false,
        ...(isDashed && { dashArray: [2.5 * width, 2 * width], lineCap: 'butt' }),
      }),
    [points, color, width, isDashed],
  );
  useLeafletLayer(createLayer, zIndex);
  return null;
}
