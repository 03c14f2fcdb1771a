import { memo } from 'react';
import styled from 'styled-components/native';
import Label from '../../ui/components/Label';

/** These figures are large already, so they follow the phone's text size only this far. */
const MAX_ENLARGEMENT = 1.3;

/** A figure to read at arm's length. The unit of a `value` such as `4.20 km` is set smaller. */
function LiveFigure({ label, value, isMain }) {
  const [number, unit] = value.split(' ');
  return (
    <Frame role="group" accessible aria-label={`${label}: ${value}`} $isMain={isMain}>
      <Label variant={isMain ? 'live' : 'liveMinor'} maxFontSizeMultiplier={MAX_ENLARGEMENT}>
        {number}
        {unit && <Label variant={isMain ? 'section' : 'secondary'}> {unit}</Label>}
      </Label>
      <Label variant="secondary" tone="muted" maxFontSizeMultiplier={MAX_ENLARGEMENT}>
        {label}
      </Label>
    </Frame>
  );
}

export default memo(LiveFigure);

// Two or three to a row. One that outgrows its share pushes the last to a new row.
const Frame = styled.View`
  align-items: center;
  min-width: ${({ $isMain }) => ($isMain ? 44 : 29)}%;
`;
