import styled from 'styled-components/native';
import { floating, ink } from '../../ui/theme';
import useMapDriver from '../hooks/useMapDriver';
import { STACKING } from '../stacking';

/** A dot with a white ring, or nothing without a `place`. */
export default function DotLayer({ place, color, label, zIndex = STACKING.chosenPin, onPress }) {
  const { Pin } = useMapDriver();
  if (!place) return null;
  return (
    <Pin
      place={place}
      label={label}
      look={color}
      zIndex={zIndex}
      onPress={onPress && (() => onPress(place))}
    >
      <Dot $color={color} style={floating} />
    </Pin>
  );
}

const Dot = styled.View`
  width: 20px;
  height: 20px;
  margin: 6px;
  border-radius: 10px;
  border: 3px solid ${ink.casing};
  background-color: ${({ $color }) => $color};
`;
