import styled from 'styled-components/native';
import { color, floating, radius, size, space } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** A bar over the map that leads back to something that is running. */
export default function ReturnBar({ children, ...props }) {
  return (
    <Frame style={floating} {...props}>
      {children}
      <Icon name="chevron-forward" size={20} tone="muted" />
    </Frame>
  );
}

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  align-self: stretch;
  gap: ${space.hair}px;
  min-height: ${size.mapButton}px;
  padding: ${space.gap}px ${space.gap}px ${space.gap}px ${space.edge}px;
  border-radius: ${radius.card}px;
  background-color: ${color('card')};
`;
