import { memo } from 'react';
import IconButton from '../../ui/components/IconButton';

/** `onStraighten` gets the leg's index and its new state, and `onInsert` a new waypoint's index. */
function LegButtons({ index, isStraight, onStraighten, onInsert }) {
  const number = index + 1;
  return (
    <>
      <IconButton
        icon={isStraight ? 'material:route' : 'material:straighten'}
        tone="accent"
        label={isStraight ? `Make leg ${number} follow ways` : `Make leg ${number} straight`}
        onPress={() => onStraighten(index, !isStraight)}
      />
      <IconButton
        icon="add-circle-outline"
        tone="accent"
        label={`Insert a waypoint into leg ${number}`}
        onPress={() => onInsert(index + 1)}
      />
    </>
  );
}

export default memo(LegButtons);
