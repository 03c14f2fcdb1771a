import { bboxOfLine } from '@tarnway/core/geo/bbox';
import { useEffect, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import GpsBanner from '../map/components/GpsBanner';
import LocateButton from '../map/components/LocateButton';
import MapChrome from '../map/components/MapChrome';
import MapStage from '../map/components/MapStage';
import OutdoorMap from '../map/components/OutdoorMap';
import ActiveLineLayer from '../map/layers/ActiveLineLayer';
import PositionLayer from '../map/layers/PositionLayer';
import { useServices } from '../services/ServicesContext';
import { Row } from '../ui/components/layout';
import RoundButton from '../ui/components/RoundButton';
import { color, floating, radius, size, space } from '../ui/theme';
import LivePanel from './components/LivePanel';
import StatusLine from './components/StatusLine';
import StopSheet from './components/StopSheet';
import UnstoredBanner from './components/UnstoredBanner';
import useFollowing from './hooks/useFollowing';
import LiveTrackLayer from './layers/LiveTrackLayer';

const TRAIL_ZOOM = 16;
const USUAL_HEIGHTS = { panel: 210, saveSheet: 340 };

export default function RecordingScreen({ navigation }) {
  const { recorder, position, lastView, notices } = useServices();
  const status = useStore(recorder.store, (state) => state.status);
  const mapRef = useRef(null);
  const following = useFollowing(mapRef);
  const insets = useSafeAreaInsets();
  const [panelHeight, setPanelHeight] = useState(USUAL_HEIGHTS.panel);
  const [isStopping, setIsStopping] = useState(false);
  const center = position.store.getState().fix ?? lastView.getState().camera.center;

  useEffect(() => {
    if (status === 'idle') navigation.goBack();
  }, [status, navigation]);

  async function handleStop() {
    await recorder.pause();
    setIsStopping(true);
    following.stop();
    const line = recorder.store.getState().lines.flat();
    const clearance = { bottom: USUAL_HEIGHTS.saveSheet - USUAL_HEIGHTS.panel };
    if (line.length > 0) mapRef.current.fit(bboxOfLine(line), clearance);
  }

  function handleCloseSheet() {
    setIsStopping(false);
    following.start({ zoom: TRAIL_ZOOM });
  }

  function handleSaved(id) {
    notices.confirm('Saved to your library.');
    const params = { kind: 'tracks', id };
    navigation.navigate('LibraryTab', { screen: 'Detail', params, initial: false, pop: true });
  }

  return (
    <MapStage>
      <OutdoorMap
        ref={mapRef}
        initialCamera={{ center, zoom: TRAIL_ZOOM }}
        covered={{ top: insets.top + space.edge + size.mapButton, bottom: panelHeight }}
        onPan={following.stop}
      >
        <ActiveLineLayer />
        <LiveTrackLayer />
        <PositionLayer />
      </OutdoorMap>
      <MapChrome>
        <Row>
          <RoundButton icon="arrow-back" label="Back to the map" onPress={navigation.goBack} />
          {status !== 'idle' && (
            <Pill style={floating}>
              <StatusLine status={status} />
            </Pill>
          )}
        </Row>
        <UnstoredBanner />
        {status === 'recording' && <GpsBanner />}
      </MapChrome>
      {!isStopping && (
        <>
          <MapChrome bottom={panelHeight}>
            <LocateButton onLocate={() => following.start()} />
          </MapChrome>
          <LivePanel
            isPaused={status === 'paused'}
            onStop={handleStop}
            onLayout={({ nativeEvent: { layout } }) =>
              layout.height && setPanelHeight(layout.height)
            }
          />
        </>
      )}
      <StopSheet isOpen={isStopping} onSaved={handleSaved} onClose={handleCloseSheet} />
    </MapStage>
  );
}

const Pill = styled.View`
  padding: ${space.gap}px ${space.gutter}px ${space.gap}px ${space.edge}px;
  border-radius: ${radius.chip}px;
  background-color: ${color('card')};
`;
