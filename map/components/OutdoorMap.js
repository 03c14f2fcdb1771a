import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useSetting } from '../../services/settings';
import { mapTheme } from '../../ui/theme';
import { cameraFitting, drawnBbox, MIN_ZOOM } from '../camera';
import useMapDriver from '../hooks/useMapDriver';
import useMapHandle from '../hooks/useMapHandle';
import useSheetEdge from '../hooks/useSheetEdge';
import { ViewportContext } from '../hooks/useViewport';
import useZoomLimit from '../hooks/useZoomLimit';
import FocusMaskLayer from '../layers/FocusMaskLayer';
import TileLayers from '../layers/TileLayers';
import Attribution from './Attribution';

const UNCOVERED = { top: 0, bottom: 0, left: 0 };
const LOGO_HEIGHT = 28;
const PICKED_GROUND = (
  <>
    <TileLayers />
    <FocusMaskLayer />
  </>
);

/**
 * The map, filling its parent. Its children are layers, and its ref is a MapHandle.
 * It opens on `initialBbox` or `initialCamera`. `covered` says how many points of its `top`,
 * `bottom` and `left` lie under chrome: keep that steady, since a change shifts the map. `ground`
 * takes the place of the layers that the user has picked.
 */
export default function OutdoorMap(props) {
  const { ref, initialBbox, initialCamera, covered, onSettle, ...rest } = props;
  const { ground = PICKED_GROUND, children, ...surfaceProps } = rest;
  const { top, bottom, left } = { ...UNCOVERED, ...covered };
  const { Surface, survivesHiding } = useMapDriver();
  const hasSurface = useIsFocused() || survivesHiding;
  const isSatellite = useSetting('baseLayer') === 'satellite';
  const [layout, setLayout] = useState(null);
  const [camera, setCamera] = useState(null);
  const padding = useMemo(() => ({ top, right: 0, bottom, left }), [top, bottom, left]);
  const frame = useMemo(() => layout && { ...layout, padding }, [layout, padding]);
  const viewport = useMemo(
    () => camera && { camera, bbox: drawnBbox(camera, frame) },
    [camera, frame],
  );
  const handleProps = useMapHandle(ref, frame, camera, hasSurface);
  const maxZoom = useZoomLimit(handleProps.ref, camera);
  const sheetEdge = useSheetEdge();

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    setLayout({ width, height });
    const fitted = initialBbox && cameraFitting(initialBbox, { width, height, padding });
    setCamera((current) => current ?? fitted ?? initialCamera);
  }

  function handleSettle(settled) {
    setCamera(settled);
    onSettle?.(settled);
  }

  return (
    <View testID="map" style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <ThemeProvider theme={mapTheme}>
        {viewport && hasSurface && (
          <Surface
            isInteractive
            isSatellite={isSatellite}
            initialCamera={camera}
            padding={padding}
            logoBottom={Math.max(layout.height - Math.max(sheetEdge.resting, top + LOGO_HEIGHT), 0)}
            minZoom={MIN_ZOOM}
            maxZoom={maxZoom}
            onSettle={handleSettle}
            {...handleProps}
            {...surfaceProps}
          >
            <ViewportContext value={viewport}>
              {ground}
              {children}
            </ViewportContext>
          </Surface>
        )}
        <Attribution bottom={bottom} mapHeight={layout?.height} sheetEdge={sheetEdge.moving} />
      </ThemeProvider>
    </View>
  );
}
