import styled from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Column, Wrap } from '../../ui/components/layout';
import Touchable from '../../ui/components/Touchable';
import { color, ink, size, space } from '../../ui/theme';

export default function ColorChoice({ value, onChange }) {
  return (
    <Column $gap={space.hair}>
      <Label variant="secondary" tone="muted">
        Colour
      </Label>
      <Swatches role="radiogroup" aria-label="Colour" $gap={0}>
        {Object.entries(ink.bookmarks).map(([name, fill]) => (
          <Swatch
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={fill === value}
            $fill={fill}
            onPress={() => onChange(fill)}
          >
            {fill === value && <Icon name="checkmark" tone="onPrimary" />}
          </Swatch>
        ))}
      </Swatches>
    </Column>
  );
}

const Swatches = styled(Wrap)`
  justify-content: space-between;
  margin: 0 -${space.hair + 1}px;
`;

const Swatch = styled(Touchable)`
  width: ${size.target}px;
  height: ${size.target}px;
  align-items: center;
  justify-content: center;
  border-radius: ${size.target / 2}px;
  border: ${space.hair}px solid ${color('card')};
  background-color: ${({ $fill }) => $fill};
`;
