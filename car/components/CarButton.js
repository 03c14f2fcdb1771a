import styled from 'styled-components/native';
import Button from '../../ui/components/Button';
import { size } from '../../ui/theme';

/** A Button for an outstretched arm. */
export default styled(Button)`
  min-width: ${size.carButton}px;
  min-height: ${size.carButton}px;
`;
