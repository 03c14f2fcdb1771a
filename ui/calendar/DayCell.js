import styled from 'styled-components/native';
import Label from '../components/Label';
import Touchable from '../components/Touchable';
import { radius, size } from '../theme';
import { fullDateText } from './dateWords';

function toneOf({ selected, today }, state) {
  if (selected) return 'onPrimary';
  if (today) return 'accent';
  return state === 'disabled' ? 'muted' : 'text';
}

/** A day large enough for a thumb. Its props come from react-native-calendars. */
export default function DayCell({ date, state, marking = {}, onPress }) {
  return (
    <Cell
      role="radio"
      aria-label={fullDateText(date.dateString)}
      aria-checked={Boolean(marking.selected)}
      $isChosen={marking.selected}
      onPress={() => onPress(date)}
    >
      <Label variant={marking.today ? 'title' : 'body'} tone={toneOf(marking, state)}>
        {date.day}
      </Label>
    </Cell>
  );
}

const Cell = styled(Touchable)`
  align-self: stretch;
  align-items: center;
  justify-content: center;
  min-height: ${size.target}px;
  border-radius: ${radius.button}px;
  background-color: ${({ $isChosen, theme }) => ($isChosen ? theme.primary : 'transparent')};
`;
