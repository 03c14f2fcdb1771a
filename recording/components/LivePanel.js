import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import usePreciseLocation from '../../map/hooks/usePreciseLocation';
import { useServices } from '../../services/ServicesContext';
import Button from '../../ui/components/Button';
import { Column, Row, Wrap } from '../../ui/components/layout';
import { color, floating, radius, size, space } from '../../ui/theme';
import useLiveFigures from '../hooks/useLiveFigures';
import LiveFigure from './LiveFigure';

export default function LivePanel({ isPaused, onStop, onLayout }) {
  const { recorder } = useServices();
  const { time, distance, speed, altitude, ascent } = useLiveFigures();
  const location = usePreciseLocation('To record a track');
  const { left, right } = useSafeAreaInsets();

  async function handleResume() {
    if (await location.require()) await recorder.resume();
  }

  return (
    <Panel $gap={space.edge} style={[floating, { left, right }]} onLayout={onLayout}>
      <Figures $gap={space.hair}>
        <LiveFigure isMain label="Time" value={time} />
        <LiveFigure isMain label="Distance" value={distance} />
      </Figures>
      <Figures $gap={space.hair}>
        <LiveFigure label="Speed" value={speed} />
        <LiveFigure label="Altitude" value={altitude} />
        <LiveFigure label="Ascent" value={ascent} />
      </Figures>
      <Row>
        {isPaused ? (
          <Control icon="play" label="Resume" onPress={handleResume} />
        ) : (
          <Control kind="secondary" icon="pause" label="Pause" onPress={recorder.pause} />
        )}
        <Control kind="danger" icon="stop" label="Stop" onPress={onStop} />
      </Row>
      {location.dialog}
    </Panel>
  );
}

const Panel = styled(Column)`
  position: absolute;
  bottom: 0;
  padding: ${space.edge}px ${space.gutter}px ${space.gutter}px;
  border-top-left-radius: ${radius.card}px;
  border-top-right-radius: ${radius.card}px;
  background-color: ${color('page')};
`;

const Figures = styled(Wrap)`
  justify-content: space-around;
`;

const Control = styled(Button)`
  flex: 1;
  min-height: ${size.mapButton}px;
`;
