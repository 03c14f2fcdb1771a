import { useMemo, useState } from 'react';
import styled from 'styled-components/native';
import { ink } from '../../ui/theme';
import BodyDiscs from './BodyDiscs';
import Captions from './Captions';
import Landscape from './Landscape';
import SkyBackdrop from './SkyBackdrop';
import { CHART_HEIGHT, frameSky } from './skyFrame';
import { COMPASS_HEIGHT, markSky } from './skyMarks';

/**
 * The skyline with the paths of sun and moon, as sheets that lie over each other. Only the backdrop
 * and the discs are drawn again when the `sightings` move.
 */
export default function HorizonChart({ outlook, day, view, sightings }) {
  const { skyline } = outlook;
  const [width, setWidth] = useState(0);
  const frame = useMemo(() => frameSky({ day, skyline, view, width }), [day, skyline, view, width]);
  const marks = useMemo(() => markSky(frame, outlook, day, view), [frame, outlook, day, view]);
  return (
    <Plot
      role="img"
      accessible
      aria-label="Horizon chart with the paths of the sun and the moon"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <SkyBackdrop frame={frame} sunAltitudeDeg={sightings[0].altitudeDeg} />
          <Landscape frame={frame} day={day} skyline={skyline} dots={marks.dots} />
          <BodyDiscs frame={frame} sightings={sightings} />
          <CompassBand />
          <Captions captions={marks.captions} />
        </>
      )}
    </Plot>
  );
}

const Plot = styled.View`
  height: ${CHART_HEIGHT}px;
  overflow: hidden;
`;

const CompassBand = styled.View`
  position: absolute;
  bottom: 0;
  width: 100%;
  height: ${COMPASS_HEIGHT}px;
  background-color: ${ink.sky.ground[1]};
`;
