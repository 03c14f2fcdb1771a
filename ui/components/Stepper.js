import styled from 'styled-components/native';
import { color, radius, size, space } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Label from './Label';
import { Row } from './layout';
import Touchable from './Touchable';

/** A date or time that opens its picker, between two arrows that call `onStep` with −1 or 1. */
export default function Stepper({ label, text, stepLabels: [back, on], onStep, onOpen }) {
  return (
    <Frame $gap={0}>
      <IconButton icon="chevron-back" tone="accent" label={back} onPress={() => onStep(-1)} />
      <Value aria-label={`${label}: ${text}`} onPress={onOpen}>
        <Icon name="calendar-outline" size={18} tone="accent" />
        <Label variant="label">{text}</Label>
      </Value>
      <IconButton icon="chevron-forward" tone="accent" label={on} onPress={() => onStep(1)} />
    </Frame>
  );
}

const Frame = styled(Row)`
  border: 1px solid ${color('border')};
  border-radius: ${radius.row}px;
  background-color: ${color('bar')};
`;

const Value = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space.gap}px;
  min-height: ${size.target}px;
`;
