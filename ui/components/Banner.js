import styled from 'styled-components/native';
import { radius, size, space } from '../theme';
import Icon from './Icon';
import Label from './Label';
import { Grow, Row } from './layout';

/** A line of news in a `warning`, `danger`, `success` or `accent` tone. Children are its buttons. */
export default function Banner({ icon, title, text, tone = 'warning', children, style }) {
  return (
    <Frame $tone={tone} style={style}>
      <Icon name={icon} size={20} tone={tone} />
      <Message role="alert" accessible>
        {title && <Label variant="label">{title}</Label>}
        {text && <Label variant="secondary">{text}</Label>}
      </Message>
      {children}
    </Frame>
  );
}

const Frame = styled(Row)`
  min-height: ${size.target}px;
  padding: 0 ${space.hair}px 0 ${space.edge}px;
  border-radius: ${radius.row}px;
  border: 1px solid ${({ $tone, theme }) => theme[`${$tone}Border`] ?? theme[$tone]};
  background-color: ${({ $tone, theme }) => theme[`${$tone}Fill`]};
`;

const Message = styled(Grow)`
  padding: ${space.gap}px 0;
`;
