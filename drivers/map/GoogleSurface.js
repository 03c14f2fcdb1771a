import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { fromCamera, placeAt } from './coordinates';
import FeatureList from './FeatureList';
import useCamera from './useCamera';
import ZoomContext from './ZoomContext';

export default function GoogleSurface(props) {
  const { ref, initialCamera, isInteractive, onPress, onLongPress, onSettle, children } = props;
  const { padding, logoBottom = 0 } = props;
  const view = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [roundedZoom, setRoundedZoom] = useState(Math.round(initialCamera.zoom));
  const { lift, read, move } = useCamera(view, Math.max(logoBottom - padding.bottom, 0));
  const liftedPadding = { ...padding, bottom: padding.bottom + lift };

  useImperativeHandle(ref, () => ({ moveCamera: move }));

  function handleReady() {
    setIsReady(true);
    props.onReady();
  }

  async function handleSettle() {
    const camera = await read();
    if (!camera) return;
    setRoundedZoom(Math.round(camera.zoom));
    onSettle(camera);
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
      mapPadding={isReady || Platform.OS === 'ios' ? liftedPadding : undefined}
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
