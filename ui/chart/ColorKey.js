import styled from 'styled-components/native';
import Label from '../components/Label';
import { Row, Wrap } from '../components/layout';
import { color, space } from '../theme';

/** What a chart's colours stand for. `entries` are `{fill, label}`. */
export default function ColorKey({ entries }) {
  return (
    <Entries $gap={space.hair}>
      {entries.map(({ fill, label }) => (
        <Row key={label} $gap={space.hair}>
          <Swatch $fill={fill} />
          <Label variant="caption" tone="muted">
            {label}
          </Label>
        </Row>
      ))}
    </Entries>
  );
}

const Entries = styled(Wrap)`
  column-gap: ${space.edge}px;
`;

const Swatch = styled.View`
  width: 12px;
  height: 12px;
  border-radius: 6px;
  border: 1px solid ${color('outline')};
  background-color: ${({ $fill }) => $fill};
`;
