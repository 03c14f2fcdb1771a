import styled from 'styled-components/native';
import Button from '../../ui/components/Button';

/** Two share a row evenly, until large text needs a row for each. */
export default styled(Button)`
  flex-grow: 1;
  min-width: 48%;
`;
