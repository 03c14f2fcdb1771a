import styled from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Wrap } from '../../ui/components/layout';
import Touchable from '../../ui/components/Touchable';
import { radius, space } from '../../ui/theme';

/**
 * @typedef {{label: string, icon: string, onPress: () => void, tone?: 'danger'}} PlaceAction
 * @param {{actions: PlaceAction[]}} props
 */
export default function ActionGrid({ actions }) {
  // Three to a row, unless that leaves one alone.
  const basis = actions.length % 3 === 1 ? '22%' : '30%';
  return (
    <Grid $gap={6}>
      {actions.map(({ label, icon, tone = 'accent', onPress }) => (
        <Tile key={label} aria-label={label} $tone={tone} $basis={basis} onPress={() => onPress()}>
          <Glyph>
            <Icon name={icon} size={20} tone={tone} />
          </Glyph>
          <Name variant="caption" tone={tone} isCentered>
            {label}
          </Name>
        </Tile>
      ))}
    </Grid>
  );
}

const Grid = styled(Wrap)`
  align-items: stretch;
`;

const Tile = styled(Touchable)`
  flex-grow: 1;
  flex-basis: ${({ $basis }) => $basis};
  align-items: center;
  gap: 2px;
  padding: ${space.gap}px 2px;
  border-radius: ${radius.button}px;
  background-color: ${({ $tone, theme }) => theme[`${$tone}Fill`]};
`;

// The two icon fonts differ in line height, which would set the names at different heights.
const Glyph = styled.View`
  height: 22px;
  justify-content: center;
`;

const Name = styled(Label)`
  font-weight: 600;
`;
