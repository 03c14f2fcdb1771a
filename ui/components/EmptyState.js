import styled from 'styled-components/native';
import { color, space } from '../theme';
import Icon from './Icon';
import Label from './Label';
import { Column } from './layout';

/** Says why there is nothing to show, and what to do next. Children are its buttons. */
export default function EmptyState({ icon, title, text, children }) {
  return (
    <Frame>
      <Disc>
        <Icon name={icon} size={32} tone="accent" />
      </Disc>
      <Label variant="section" role="heading" isCentered>
        {title}
      </Label>
      <Label tone="muted" isCentered>
        {text}
      </Label>
      {children && <Actions>{children}</Actions>}
    </Frame>
  );
}

const Frame = styled(Column)`
  align-items: center;
  padding: 48px ${space.section}px;
`;

const Disc = styled.View`
  margin-bottom: ${space.gap}px;
  padding: 20px;
  border-radius: 40px;
  background-color: ${color('accentFill')};
`;

const Actions = styled(Column)`
  margin-top: ${space.edge}px;
  min-width: 200px;
`;
