import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import Label from '../components/Label';
import { Grow, Row } from '../components/layout';
import useJob from '../hooks/useJob';
import useQuantities from '../hooks/useQuantities';
import { DistanceAxis, SideAxis, Tick } from './axes';
import GradientLegend from './GradientLegend';
import { profileOf, sampleNearest } from './profile';
import ProfilePlot, { ceilingOf } from './ProfilePlot';

const LEGEND_FROM_WIDTH = 220;

/**
 * Heights along `lines`, coloured by gradient. Dragging along it calls `onScrub` with the place
 * under the finger, and with null when the finger lifts. `markedM` marks a distance from the start.
 * Children lie under it, as wide as its plot.
 */
export default function ElevationChart({ lines, height = 80, markedM, onScrub, children }) {
  const quantities = useQuantities();
  const profile = useJob(profileOf, lines);
  const [width, setWidth] = useState(0);
  const [scrubbed, setScrubbed] = useState(null);

  if (profile === undefined) return <Plot $height={height} />;
  if (profile === null) {
    return (
      <View>
        <Label variant="secondary" tone="muted">
          No heights are known along this line.
        </Label>
        {children}
      </View>
    );
  }

  function scrubTo(sample) {
    setScrubbed(sample);
    onScrub?.(sample?.place ?? null);
  }

  const followFinger = ({ x }) => scrubTo(sampleNearest(profile, (x / width) * profile.lengthM));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onBegin(followFinger)
    .onUpdate(followFinger)
    .onFinalize(() => scrubTo(null));
  const marked = scrubbed ?? (markedM != null && sampleNearest(profile, markedM));
  const range = `${quantities.height(profile.lowM)} to ${quantities.height(profile.highM)}`;

  return (
    <Frame role="img" accessible aria-label={`Elevation profile, ${range}`}>
      <SideAxis $height={height}>
        <Tick>{quantities.height(ceilingOf(profile))}</Tick>
        <Tick>{quantities.height(profile.lowM)}</Tick>
      </SideAxis>
      <Grow>
        <GestureDetector gesture={drag} touchAction="pan-y">
          <Plot
            $height={height}
            collapsable={false}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          >
            {width > 0 && (
              <ProfilePlot profile={profile} marked={marked} width={width} height={height} />
            )}
          </Plot>
        </GestureDetector>
        {scrubbed ? (
          <DistanceAxis>
            <Tick tone="text">at {quantities.distance(scrubbed.atM)}</Tick>
            <Tick tone="text">{quantities.height(scrubbed.ele)} high</Tick>
            <Tick tone="text">{Math.round(scrubbed.gradientPct) || 0}% gradient</Tick>
          </DistanceAxis>
        ) : (
          <DistanceAxis>
            <Tick>0</Tick>
            {width >= LEGEND_FROM_WIDTH && <GradientLegend />}
            <Tick>{quantities.distance(profile.lengthM)}</Tick>
          </DistanceAxis>
        )}
        {children}
      </Grow>
    </Frame>
  );
}

const Frame = styled(Row)`
  align-items: flex-start;
`;

const Plot = styled.View`
  height: ${({ $height }) => $height}px;
`;
