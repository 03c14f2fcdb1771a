import { DEVIATION_LIMITS_M } from '@tarnway/core/compare/deviationRuns';
import styled from 'styled-components/native';
import Label from '../../ui/components/Label';
import { Row, Wrap } from '../../ui/components/layout';
import useQuantities from '../../ui/hooks/useQuantities';
import { ink, space } from '../../ui/theme';

export default function DeviationLegend() {
  const { distance } = useQuantities();
  const colors = [ink.route, ...ink.deviations];
  const labels = [
    'Route',
    ...DEVIATION_LIMITS_M.map((limitM) => `≤ ${distance(limitM)}`),
    `> ${distance(DEVIATION_LIMITS_M.at(-1))} off`,
  ];
  return (
    <Spread role="group" aria-label="Legend">
      {labels.map((label, index) => (
        <Row key={label} $gap={space.hair}>
          <Swatch $color={colors[index]} />
          <Label variant="caption" tone="muted">
            {label}
          </Label>
        </Row>
      ))}
    </Spread>
  );
}

const Spread = styled(Wrap)`
  justify-content: space-between;
`;

const Swatch = styled.View`
  width: 12px;
  height: 6px;
  border-radius: 3px;
  background-color: ${({ $color }) => $color};
`;
