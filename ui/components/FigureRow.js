import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { space } from '../theme';
import Label from './Label';
import { Wrap } from './layout';

/** With less room than this, counted in points of ordinary text, only two fit side by side. */
const NARROW_BELOW = 320;

/**
 * Figures side by side, each `{label, value}` as text, or two by two where they don't fit.
 * `columns` lines up several rows.
 */
export default function FigureRow({ figures, columns: wanted }) {
  const { width, fontScale } = useWindowDimensions();
  const [crowdedFit, setCrowdedFit] = useState(null);
  // Whenever this changes, the figures are laid out afresh in one row, to see if that holds them.
  const fit = String([width, ...figures.map(({ label, value }) => `${label}${value}`.length)]);
  const columns = width / fontScale < NARROW_BELOW || fit === crowdedFit ? 2 : wanted;

  function handleLayout({ nativeEvent: { layout } }) {
    const hasWrapped = layout.y > layout.height / 2;
    if (hasWrapped && !columns) setCrowdedFit(fit);
  }

  return (
    <Spread key={fit} $columns={columns}>
      {figures.map(({ label, value }) => (
        <Figure
          key={label}
          $columns={columns}
          role="group"
          accessible
          aria-label={`${label}: ${value}`}
          onLayout={handleLayout}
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
  column-gap: ${({ $columns }) => ($columns ? 0 : space.edge)}px;
  justify-content: ${({ $columns }) => ($columns ? 'flex-start' : 'space-between')};
`;

const Figure = styled.View`
  min-width: ${({ $columns }) => ($columns ? `${Math.floor(100 / $columns)}%` : '52px')};
`;
