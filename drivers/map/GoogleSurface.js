import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { fromPlace, placeAt } from './coordinates';
import FeatureList from './FeatureList';
import ZoomContext from './ZoomContext';

function fromCamera({ center, zoom, headingDeg = 0 }) {
  return {
    center: fromPlace(center),
    heading: headingDeg,
    pitch: 0,
    ...(zoom != null && { zoom }),
  };
}

export default function GoogleSurface(props) {
  const { ref, initialCamera, isInteractive, onPress, onLongPress, onSettle, children } = props;
  const view = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [roundedZoom, setRoundedZoom] = useState(Math.round(initialCamera.zoom));

  useImperativeHandle(ref, () => ({
    moveCamera(camera, duration) {
      // animateCamera takes a duration of 0 for its default of 500.
      if (duration > 0) view.current.animateCamera(fromCamera(camera), { duration });
      else view.current.setCamera(fromCamera(camera));
    },
  }));

  function handleReady() {
    setIsReady(true);
    props.onReady();
  }

  async function handleSettle() {
    // It rejects when the map has just left the screen.
    const camera = await view.current?.getCamera().catch(() => null);
    if (!camera) return;
    setRoundedZoom(Math.round(camera.zoom));
    onSettle({ center: placeAt(camera.center), zoom: camera.zoom, headingDeg: camera.heading });
  }

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') onPress?.(placeAt(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={view}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType={props.isSatellite ? 'satellite' : 'standard'}
      userInterfaceStyle="light"
      initialCamera={fromCamera(initialCamera)}
      // Android crashes on a padding that comes after the layout and before the map.
      mapPadding={isReady || Platform.OS === 'ios' ? props.padding : undefined}
      minZoomLevel={props.minZoom}
      maxZoomLevel={props.maxZoom}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsCompass={false}
      showsBuildings={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={handleReady}
      onPress={handlePress}
      // Google's own places lie unseen under our tiles, and would swallow the tap.
      onPoiClick={handlePress}
      onLongPress={({ nativeEvent }) => onLongPress?.(placeAt(nativeEvent.coordinate))}
      onPanDrag={props.onPan}
      onRegionChangeComplete={handleSettle}
    >
      <ZoomContext value={roundedZoom}>
        <FeatureList>{children}</FeatureList>
      </ZoomContext>
    </MapView>
  );
}
