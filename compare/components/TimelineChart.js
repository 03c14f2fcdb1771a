import { useState } from 'react';
import styled from 'styled-components/native';
import { DistanceAxis, SideAxis, Tick } from '../../ui/chart/axes';
import { Grow, Row } from '../../ui/components/layout';
import useQuantities from '../../ui/hooks/useQuantities';
import { timeDeltaText } from '../../ui/quantities';
import TimelinePlot from './TimelinePlot';

const HEIGHT = 80;
/** A few seconds either way should look like none, so the plot reaches at least this far. */
const MIN_REACH_S = 60;

/** Time lost (above the line) or gained against the plan, along a track of `lengthM`. */
export default function TimelineChart({ timeline, lengthM }) {
  const { distance } = useQuantities();
  const [width, setWidth] = useState(0);
  const deltas = timeline.map(({ deltaS }) => deltaS);
  const span = {
    lengthM,
    highS: Math.max(MIN_REACH_S, ...deltas),
    lowS: Math.min(-MIN_REACH_S, ...deltas),
  };
  return (
    <Frame
      role="img"
      accessible
      aria-label={`Time against the plan, ending at ${timeDeltaText(deltas.at(-1))}`}
    >
      <SideAxis $height={HEIGHT}>
        <Tick>{timeDeltaText(span.highS)}</Tick>
        <Tick>{timeDeltaText(span.lowS)}</Tick>
      </SideAxis>
      <Grow onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <TimelinePlot timeline={timeline} span={span} width={width} height={HEIGHT} />
        <DistanceAxis>
          <Tick>0</Tick>
          <Row>
            <Tick tone="danger">↑ behind plan</Tick>
            <Tick tone="success">↓ ahead</Tick>
          </Row>
          <Tick>{distance(lengthM)}</Tick>
        </DistanceAxis>
      </Grow>
    </Frame>
  );
}

const Frame = styled(Row)`
  align-items: flex-start;
`;
