import styled, { useTheme } from 'styled-components/native';
import { color, radius, size, space, type } from '../theme';
import Label from './Label';
import { Column } from './layout';

export default function TextField({ label, error, ...props }) {
  const theme = useTheme();
  return (
    <Column $gap={space.hair}>
      <Label variant="secondary" tone="muted">
        {label}
      </Label>
      <Input
        aria-label={label}
        placeholderTextColor={theme.muted}
        $hasError={Boolean(error)}
        {...props}
      />
      {error && (
        <Label variant="secondary" tone="danger" role="alert">
          {error}
        </Label>
      )}
    </Column>
  );
}

const Input = styled.TextInput`
  min-height: ${size.target}px;
  padding: ${space.gap}px ${space.edge}px;
  border-radius: ${radius.field}px;
  border: 1px solid ${({ $hasError, theme }) => ($hasError ? theme.danger : theme.outline)};
  background-color: ${color('page')};
  color: ${color('text')};
  font-size: ${type.title[0]}px;
`;
