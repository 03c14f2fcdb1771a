import { memo } from 'react';
import styled from 'styled-components/native';
import WaypointDisc from '../../ui/route/WaypointDisc';
import { ink } from '../../ui/theme';
import useMapDriver from '../hooks/useMapDriver';
import { STACKING } from '../stacking';

/** Numbered waypoints. `onPress(index)` and `onMove(index, place)` are optional. */
function WaypointLayer({ waypoints, onPress, onMove }) {
  const { Pin } = useMapDriver();
  return waypoints.map((waypoint, index) => (
    <Pin
      key={waypoint.id ?? index}
      place={waypoint}
      label={`Waypoint ${index + 1}`}
      look={index}
      zIndex={STACKING.waypointPin}
      onPress={onPress && (() => onPress(index))}
      onMove={onMove && ((place) => onMove(index, place))}
    >
      <Target>
        <Halo>
          <WaypointDisc number={index + 1} />
        </Halo>
      </Target>
    </Pin>
  ));
}

export default memo(WaypointLayer);

const Target = styled.View`
  padding: 4px;
`;

const Halo = styled.View`
  padding: 5px;
  border-radius: 18px;
  background-color: ${ink.waypointHalo};
`;
