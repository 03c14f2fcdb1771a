import L from 'leaflet';
import { useContext, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import { LeafletContext, placeAt } from './leafletParts';

const MIDDLE = { x: 0.5, y: 0.5 };
/** Leaflet adds a pin's place on the screen to its offset, so levels must lie far apart. */
const OFFSET_PER_LEVEL = 10_000;

export default function LeafletPin(props) {
  const { place, anchor = MIDDLE, label, zIndex, onPress, onMove, children } = props;
  const leaflet = useContext(LeafletContext);
  const [element] = useState(() => document.createElement('div'));
  const latest = useEffectEvent(() => props);
  const draggable = Boolean(onMove);

  const marker = useMemo(() => {
    const icon = L.divIcon({ html: element, className: '', iconSize: [0, 0] });
    return L.marker([0, 0], {
      icon,
      draggable,
      keyboard: false,
      zIndexOffset: zIndex * OFFSET_PER_LEVEL,
    });
  }, [element, draggable, zIndex]);

  useEffect(() => {
    marker.setLatLng([place.lat, place.lon]);
  }, [marker, place.lat, place.lon]);

  useEffect(() => {
    const handlers = {
      click: () => latest().onPress?.(),
      dragend: () => latest().onMove(placeAt(marker.getLatLng().wrap())),
    };
    marker.on(handlers).addTo(leaflet);
    return () => marker.off(handlers).remove();
  }, [marker, leaflet]);

  const style = {
    position: 'absolute',
    display: 'flex',
    width: 'max-content',
    opacity: props.opacity,
    translate: `${-100 * anchor.x}% ${-100 * anchor.y}%`,
  };
  return createPortal(
    <div role={onPress ? 'button' : 'img'} aria-label={label} style={style}>
      {children}
    </div>,
    element,
  );
}
