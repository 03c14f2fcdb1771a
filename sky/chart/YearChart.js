import { clamp } from '@tarnway/core/numbers';
import { useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { SideAxis, Tick } from '../../ui/chart/axes';
import { Grow, Row } from '../../ui/components/layout';
import { color, radius, space } from '../../ui/theme';
import YearBands from './YearBands';

const HEIGHT = 216;
const TICK_HEIGHT = 14;
const HOURS = ['00', '06', '12', '18', '24'];
const MONTH_INITIALS = [...'JFMAMJJASOND'];

/** A column for each YearDay, from midnight at the top to midnight at the bottom. */
export default function YearChart({ days, date, onPick }) {
  const [width, setWidth] = useState(0);
  const chosenShare = (days.findIndex((day) => day.date === date) + 0.5) / days.length;

  function handleTouch({ x }) {
    const index = Math.floor((x / width) * days.length);
    onPick(days[clamp(index, 0, days.length - 1)].date);
  }
  const touch = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-8, 8]).onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).maxDistance(8).onStart(handleTouch),
  );

  return (
    <Frame role="img" accessible aria-label="Chart of direct sun by day and hour">
      <Hours $height={HEIGHT + TICK_HEIGHT}>
        {HOURS.map((hour) => (
          <Tick key={hour}>{hour}</Tick>
        ))}
      </Hours>
      <Grow>
        <GestureDetector gesture={touch} touchAction="pan-y">
          <Plot collapsable={false} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
            {width > 0 && <YearBands days={days} width={width} height={HEIGHT} />}
            <Cursor style={{ left: chosenShare * width - 2 }} />
          </Plot>
        </GestureDetector>
        <Row $gap={0}>
          {MONTH_INITIALS.map((initial, month) => (
            <Grow key={month}>
              <Tick isCentered>{initial}</Tick>
            </Grow>
          ))}
        </Row>
      </Grow>
    </Frame>
  );
}

const Frame = styled(Row)`
  align-items: flex-start;
  margin-top: ${space.hair}px;
`;

const Hours = styled(SideAxis)`
  margin-top: ${-TICK_HEIGHT / 2}px;
`;

const Plot = styled.View`
  height: ${HEIGHT}px;
  margin-bottom: ${space.hair}px;
  overflow: hidden;
  border-radius: ${radius.field}px;
`;

const Cursor = styled.View`
  position: absolute;
  width: 4px;
  height: 100%;
  border: 1px solid ${color('page')};
  background-color: ${color('text')};
`;
