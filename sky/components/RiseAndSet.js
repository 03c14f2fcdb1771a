import { ABSENCE_TEXTS } from '@tarnway/core/sky/passage';
import { skyPointOf } from '@tarnway/core/sky/paths';
import styled from 'styled-components/native';
import FactRow from '../../ui/components/FactRow';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Grow, Row } from '../../ui/components/layout';
import { ink } from '../../ui/theme';
import { bearingText, eventText } from '../skyWords';

/** A body's Course: when and where it clears the terrain, its plain times, and each time behind a peak. */
export default function RiseAndSet({
  body,
  course: { plain, terrain },
  outlook: { place, clock },
}) {
  function renderEvent(event) {
    const main = (terrain ?? plain)[event];
    const name = `${terrain ? 'Terrain' : 'Plain'} ${body}${event}`;
    const text = eventText(main, clock, ABSENCE_TEXTS);
    return (
      <Grow key={event}>
        <Figure role="group" accessible aria-label={`${name}: ${text}`}>
          <Time variant={main.absence ? 'section' : 'live'} $color={ink.sky[body]}>
            {text}
          </Time>
          <Label variant="secondary">{name}</Label>
        </Figure>
        {!main.absence && (
          <Label variant="secondary" tone="muted">
            Towards {bearingText(skyPointOf(body, place, main.atMs).azimuth)}
          </Label>
        )}
        <Label variant="secondary" tone="muted">
          {terrain ? `Plain: ${eventText(plain[event], clock, ABSENCE_TEXTS)}` : 'Terrain: unknown'}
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

// The time comes first, as in every figure, and is drawn under its name.
const Figure = styled.View`
  flex-direction: column-reverse;
`;

const Time = styled(Label)`
  color: ${({ $color }) => $color};
`;
