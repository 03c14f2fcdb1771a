import { memo } from 'react';
import Sortable from 'react-native-sortables';
import styled from 'styled-components/native';
import Badge from '../../ui/components/Badge';
import Icon from '../../ui/components/Icon';
import IconButton from '../../ui/components/IconButton';
import Label from '../../ui/components/Label';
import { Grow, Row } from '../../ui/components/layout';
import WaypointDisc from '../../ui/route/WaypointDisc';
import { color, radius, size } from '../../ui/theme';

/** What a screen reader offers in place of dragging. */
const SHIFTS = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
];

function WaypointRow({ name, index, isStart, isEnd, onShift, onRemove }) {
  const number = index + 1;
  return (
    <Frame testID={`waypoint-${number}`} $gap={6}>
      <Sortable.Handle>
        <Grip
          accessible
          role="img"
          aria-label={`Reorder waypoint ${number}`}
          accessibilityActions={SHIFTS}
          onAccessibilityAction={({ nativeEvent }) =>
            onShift(index, nativeEvent.actionName === 'earlier' ? -1 : 1)
          }
        >
          <Icon name="reorder-three" size={24} tone="muted" />
        </Grip>
      </Sortable.Handle>
      <WaypointDisc number={number} />
      <Grow>
        <Label variant="label" numberOfLines={1}>
          {name}
        </Label>
      </Grow>
      {isStart && <Badge tone="success" label="Start" />}
      {isEnd && !isStart && <Badge label="End" />}
      <IconButton
        icon="close"
        tone="muted"
        label={`Remove waypoint ${number}`}
        onPress={() => onRemove(index)}
      />
    </Frame>
  );
}

export default memo(WaypointRow);

const Frame = styled(Row)`
  padding: 2px 0;
  border-radius: ${radius.row}px;
  border: 1px solid ${color('border')};
  background-color: ${color('row')};
`;

const Grip = styled.View`
  width: ${size.target}px;
  height: ${size.target}px;
  align-items: center;
  justify-content: center;
`;
