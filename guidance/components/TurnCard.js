import styled from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Grow } from '../../ui/components/layout';
import Touchable from '../../ui/components/Touchable';
import { color, floating, radius, space } from '../../ui/theme';

/** Draws what `directionOf` gives. */
export default function TurnCard({ direction: { icon, tone, headline, text }, onRepeat }) {
  return (
    <Frame style={floating} aria-label={`${headline}. ${text}. Say it again`} onPress={onRepeat}>
      <Sign $tone={tone}>
        <Icon name={icon} size={46} tone={tone} />
      </Sign>
      <Grow>
        <Label
          variant="liveMinor"
          tone={tone === 'accent' ? 'text' : tone}
          maxFontSizeMultiplier={1.3}
        >
          {headline}
        </Label>
        <Label variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {text}
        </Label>
      </Grow>
    </Frame>
  );
}

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.edge}px;
  padding: ${space.edge}px;
  border-radius: ${radius.card}px;
  background-color: ${color('card')};
`;

const Sign = styled.View`
  padding: ${space.gap}px;
  border-radius: ${radius.row}px;
  background-color: ${({ $tone, theme }) => theme[`${$tone}Fill`]};
`;
