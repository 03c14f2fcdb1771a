import L from 'leaflet';
import { useCallback } from 'react';
import { fromLine, useLeafletLayer } from './leafletParts';

export default function LeafletArea(props) {
  const { outline, holes, fillColor, strokeColor, strokeWidth = 0, zIndex } = props;
  const createLayer = useCallback(
    (pane) =>
      L.polygon([outline, ...(holes ?? [])].map(fromLine), {
        pane,
        fillColor,
        fillOpacity: 1,
        color: strokeColor,
        weight: strokeWidth,
        interactive: false,
      }),
    [outline, holes, fillColor, strokeColor, strokeWidth],
  );
  useLeafletLayer(createLayer, zIndex);
  return null;
}
