import styled from 'styled-components/native';
import { Tick } from '../chart/axes';
import { Row } from '../components/layout';
import { color, ink, space } from '../theme';

const TICK_SHARES = [0, 0.25, 0.5, 0.75, 1];

/** A RouteLight as a band to lie under the elevation chart, with the time of day along it. */
export default function LightStrip({ light: { runs, stops, clock, startMs } }) {
  const last = runs.at(-1);

  function timeAt(share) {
    const { afterS } = stops[Math.round(share * (stops.length - 1))];
    const isKnown = last.light !== 'later' || afterS <= last.afterS;
    return isKnown ? clock.timeText(startMs + afterS * 1000) : null;
  }

  return (
    <>
      <Band $gap={0}>
        {runs.map((run, index) => (
          <Run key={index} testID={`light-${run.light}`} $run={run} />
        ))}
      </Band>
      <Times $gap={0}>
        {TICK_SHARES.map((share) => (
          <Time key={share} $share={share} maxFontSizeMultiplier={1.1}>
            {timeAt(share)}
          </Time>
        ))}
      </Times>
    </>
  );
}

const Band = styled(Row)`
  margin-top: ${space.hair}px;
  overflow: hidden;
  border-radius: 6px;
  border: 1px solid ${color('outline')};
`;

const Run = styled.View`
  flex-grow: ${({ $run }) => $run.share * 100};
  height: 10px;
  background-color: ${({ $run }) => ink.lights[$run.light]};
`;

const Times = styled(Row)`
  margin-top: 2px;
`;

// The two at the ends take half the room, so that the others are centred on their places.
const Time = styled(Tick)`
  flex: ${({ $share }) => ($share % 1 === 0 ? 1 : 2)};
  min-width: 38px;
  text-align: ${({ $share }) => ({ 0: 'left', 1: 'right' })[$share] ?? 'center'};
`;
