import L from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { LeafletContext, placeAt } from './leafletParts';
import PaintedAerial from './PaintedAerial';
import { watchPresses } from './watchPresses';

// Where our tiles end, a phone shows Google's map. Here it is plain ground.
const STYLE = { position: 'absolute', inset: 0, zIndex: 0, background: '#E4E7E2' };

/** How far the middle of what the padding leaves is from the middle of the map. */
const offsetOf = ({ top, right, bottom, left }) => L.point(left - right, top - bottom).divideBy(2);

function aim(leaflet, padding, { center, zoom = leaflet.getZoom() }, durationMs) {
  const middle = leaflet.project([center.lat, center.lon], zoom).subtract(offsetOf(padding));
  const options = { animate: durationMs > 0, duration: durationMs / 1000 };
  leaflet.setView(leaflet.unproject(middle, zoom), zoom, options);
}

function cameraOf(leaflet, padding) {
  const center = leaflet.unproject(leaflet.project(leaflet.getCenter()).add(offsetOf(padding)));
  return { center: placeAt(center.wrap()), zoom: leaflet.getZoom(), headingDeg: 0 };
}

/** Leaflet can't turn, so a camera's heading is ignored. */
export default function LeafletSurface(props) {
  const { ref, padding, logoBottom = 0, isSatellite, children } = props;
  const container = useRef(null);
  const [leaflet, setLeaflet] = useState(null);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    const { minZoom, maxZoom, isInteractive, initialCamera } = latest();
    const created = L.map(container.current, {
      minZoom,
      maxZoom,
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      // Leaflet drops a move that is asked for during a zoom animation.
      zoomAnimation: false,
      trackResize: false,
      dragging: isInteractive,
      touchZoom: isInteractive,
      scrollWheelZoom: isInteractive,
      doubleClickZoom: false,
      keyboard: isInteractive,
    });
    aim(created, latest().padding, initialCamera, 0);
    created.on('moveend', () => latest().onSettle(cameraOf(created, latest().padding)));
    created.on('drag', () => latest().onPan?.());
    watchPresses(created, {
      onPress: (place) => latest().onPress?.(place),
      onLongPress: (place) => latest().onLongPress?.(place),
    });
    // A screen that lies under another has no size for a while, and must keep its view.
    const resizes = new ResizeObserver(
      ([{ contentRect }]) => contentRect.width > 0 && created.invalidateSize(),
    );
    resizes.observe(container.current);
    setLeaflet(created);
    latest().onReady();
    return () => {
      resizes.disconnect();
      created.off().remove();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, durationMs) => aim(leaflet, padding, camera, durationMs),
  }));

  return (
    <div ref={container} style={STYLE}>
      {leaflet && (
        <LeafletContext value={leaflet}>
          {isSatellite && (
            <PaintedAerial left={padding.left} bottom={Math.max(padding.bottom, logoBottom)} />
          )}
          {children}
        </LeafletContext>
      )}
    </div>
  );
}
