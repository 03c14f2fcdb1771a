import styled from 'styled-components/native';
import { color, floating, size } from '../theme';
import IconButton from './IconButton';

/** A round button that floats over the map. */
export default function RoundButton(props) {
  return <Disc style={floating} {...props} />;
}

const Disc = styled(IconButton)`
  width: ${size.mapButton}px;
  height: ${size.mapButton}px;
  border-radius: ${size.mapButton / 2}px;
  background-color: ${color('card')};
`;
