import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import Label from './Label';
import { Wrap } from './layout';

/** With less room than this, counted in points of ordinary text, one row would wrap raggedly. */
const ONE_ROW_FROM_WIDTH = 320;

/** Figures side by side, each `{label, value}` as text. `columns` lines up several rows. */
export default function FigureRow({ figures, columns: wanted }) {
  const { width, fontScale } = useWindowDimensions();
  const columns = width / fontScale < ONE_ROW_FROM_WIDTH ? 2 : wanted;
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
