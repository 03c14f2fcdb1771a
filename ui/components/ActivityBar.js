import { ACTIVITIES } from '@tarnway/core/activities';
import styled from 'styled-components/native';
import { ACTIVITY_LOOKS } from '../activityLooks';
import { color, radius, size, space } from '../theme';
import Icon from './Icon';
import Label from './Label';
import Touchable from './Touchable';

export default function ActivityBar({ value, onChange, style }) {
  return (
    <Bar role="radiogroup" aria-label="Activity" style={style}>
      {ACTIVITIES.map((activity) => {
        const { label, icon } = ACTIVITY_LOOKS[activity];
        const isChosen = activity === value;
        const tone = isChosen ? 'accent' : 'muted';
        return (
          <Choice
            key={activity}
            role="radio"
            aria-label={label}
            aria-checked={isChosen}
            $isChosen={isChosen}
            onPress={() => onChange(activity)}
          >
            <Icon name={icon} tone={tone} />
            <Label variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {label}
            </Label>
          </Choice>
        );
      })}
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  padding: ${space.hair}px;
  border-radius: ${radius.card}px;
  background-color: ${color('card')};
`;

const Choice = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: ${size.target}px;
  border-radius: ${radius.row}px;
  background-color: ${({ $isChosen, theme }) => ($isChosen ? theme.accentFill : 'transparent')};
`;
