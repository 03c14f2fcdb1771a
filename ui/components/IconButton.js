import styled from 'styled-components/native';
import { size } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, tone, ...props }) {
  return (
    <Target aria-label={label} {...props}>
      <Icon name={icon} tone={tone} />
    </Target>
  );
}

const Target = styled(Touchable)`
  width: ${size.target}px;
  height: ${size.target}px;
  align-items: center;
  justify-content: center;
`;
