import { createContext, useContext, useEffect } from 'react';

/** Leaflet's pins lie at 600, above every pane made here. */
const LOWEST_PANE = 200;

export const LeafletContext = createContext(null);

export const placeAt = ({ lat, lng }) => ({ lat, lon: lng });

export const fromLine = (line) => line.map(([lon, lat]) => [lat, lon]);

/** Keeps the layer that `createLayer(pane)` makes on the map, at `zIndex`. */
export function useLeafletLayer(createLayer, zIndex) {
  const leaflet = useContext(LeafletContext);
  useEffect(() => {
    const pane = `level${zIndex}`;
    if (!leaflet.getPane(pane)) leaflet.createPane(pane).style.zIndex = LOWEST_PANE + zIndex;
    const layer = createLayer(pane).addTo(leaflet);
    return () => layer.remove();
  }, [leaflet, createLayer, zIndex]);
}
