import styled from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Row } from '../../ui/components/layout';
import { color, floating, radius, space } from '../../ui/theme';

export default function ThenChip({ icon, text }) {
  return (
    <Frame $gap={6} style={floating} accessible>
      <Word variant="secondary" tone="muted">
        Then
      </Word>
      <Icon name={icon} size={20} />
      <Label variant="label" numberOfLines={1}>
        {text}
      </Label>
    </Frame>
  );
}

const Frame = styled(Row)`
  align-self: flex-start;
  max-width: 100%;
  padding: 6px ${space.edge}px;
  border-radius: ${radius.button}px;
  border: 1px solid ${color('border')};
  background-color: ${color('row')};
`;

const Word = styled(Label)`
  flex-shrink: 0;
`;
