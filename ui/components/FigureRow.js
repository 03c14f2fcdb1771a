import styled from 'styled-components/native';
import Label from './Label';
import { Wrap } from './layout';

/** Figures side by side, each `{label, value}` with its value as text. */
export default function FigureRow({ figures }) {
  return (
    <Spread>
      {figures.map(({ label, value }) => (
        <Figure key={label} role="group" accessible aria-label={`${label}: ${value}`}>
          <Label variant="section">{value}</Label>
          <Label variant="caption" tone="muted">
            {label}
          </Label>
        </Figure>
      ))}
    </Spread>
  );
}

const Spread = styled(Wrap)`
  justify-content: space-between;
`;

const Figure = styled.View`
  min-width: 52px;
`;
