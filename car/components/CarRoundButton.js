import styled from 'styled-components/native';
import RoundButton from '../../ui/components/RoundButton';
import { size } from '../../ui/theme';

/** A RoundButton for an outstretched arm. */
export default styled(RoundButton)`
  width: ${size.carButton}px;
  height: ${size.carButton}px;
  border-radius: ${size.carButton / 2}px;
`;
