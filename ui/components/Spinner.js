import styled from 'styled-components/native';
import { space } from '../theme';

export default styled.ActivityIndicator.attrs(({ theme }) => ({
  color: theme.accent,
  'aria-label': 'Loading',
}))`
  margin: ${({ $isInline }) => ($isInline ? 0 : space.section)}px;
`;
