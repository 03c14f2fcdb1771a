import styled from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Row } from '../../ui/components/layout';
import { floating, radius, space } from '../../ui/theme';

/** Draws what `trafficNote` gives. */
export default function TrafficNoteChip({ text, isWarning }) {
  return (
    <Frame $gap={6} $isWarning={isWarning} style={floating}>
      <Icon name="material:traffic" size={16} tone={isWarning ? 'warning' : 'accent'} />
      <Label variant="badge" maxFontSizeMultiplier={1.3}>
        {text}
      </Label>
    </Frame>
  );
}

const Frame = styled(Row)`
  flex-shrink: 1;
  margin-right: auto;
  padding: 6px ${space.edge}px 6px ${space.gap}px;
  border-radius: ${radius.card}px;
  background-color: ${({ $isWarning, theme }) => ($isWarning ? theme.warningFill : theme.card)};
  pointer-events: none;
`;
