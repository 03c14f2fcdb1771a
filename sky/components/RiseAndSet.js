import { ABSENCE_TEXTS } from '@tarnway/core/sky/passage';
import styled from 'styled-components/native';
import FactRow from '../../ui/components/FactRow';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Grow, Row } from '../../ui/components/layout';
import { UNKNOWN } from '../../ui/quantities';
import { ink } from '../../ui/theme';
import { eventText } from '../skyWords';

/** A body's Course: when it clears the terrain, its plain times, and each time behind a peak. */
export default function RiseAndSet({ body, course: { plain, terrain }, clock }) {
  function renderEvent(event) {
    const terrainText = terrain ? eventText(terrain[event], clock, ABSENCE_TEXTS) : UNKNOWN;
    const plainText = eventText(plain[event], clock, ABSENCE_TEXTS);
    const name = `${body}${event}`;
    return (
      <Grow key={event}>
        <Figure role="group" accessible aria-label={`Terrain ${name}: ${terrainText}`}>
          <Time variant={terrain?.[event].absence ? 'title' : 'live'} $color={ink.sky[body]}>
            {terrainText}
          </Time>
          <Label variant="secondary">Terrain {name}</Label>
        </Figure>
        <Label variant="secondary" tone="muted" aria-label={`Plain ${name}: ${plainText}`}>
          Plain: {plainText}
        </Label>
      </Grow>
    );
  }

  return (
    <>
      <Pair>{['rise', 'set'].map(renderEvent)}</Pair>
      {terrain?.breaks.map((span) => (
        <FactRow
          key={span[0]}
          mark={<Icon name="material:terrain" size={18} tone="muted" />}
          label="Behind a peak"
          value={span.map(clock.timeText).join(' – ')}
        />
      ))}
    </>
  );
}

const Pair = styled(Row)`
  align-items: flex-start;
`;

const Figure = styled.View`
  flex-direction: column-reverse;
`;

const Time = styled(Label)`
  color: ${({ $color }) => $color};
`;
