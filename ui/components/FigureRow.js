import styled from 'styled-components/native';
import Label from './Label';
import { Wrap } from './layout';

/** Figures side by side, each `{label, value}` as text. `columns` lines up several rows. */
export default function FigureRow({ figures, columns }) {
  return (
    <Spread $columns={columns}>
      {figures.map(({ label, value }) => (
        <Figure
          key={label}
          $columns={columns}
          role="group"
          accessible
          aria-label={`${label}: ${value}`}
        >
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
  ${({ $columns }) => ($columns ? 'column-gap: 0' : 'justify-content: space-between')};
`;

const Figure = styled.View`
  min-width: ${({ $columns }) => ($columns ? `${Math.floor(100 / $columns)}%` : '52px')};
`;
