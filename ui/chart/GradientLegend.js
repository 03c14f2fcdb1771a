import { Fragment } from 'react';
import styled from 'styled-components/native';
import Label from '../components/Label';
import { Row } from '../components/layout';
import { ink } from '../theme';
import { GRADIENT_LIMITS_PCT } from './profile';

export default function GradientLegend() {
  return (
    <Row $gap={3} aria-hidden>
      {ink.gradients.map((color, level) => (
        <Fragment key={color}>
          <Swatch $color={color} />
          <Label variant="caption" tone="muted" maxFontSizeMultiplier={1}>
            {GRADIENT_LIMITS_PCT[level] ?? '%'}
          </Label>
        </Fragment>
      ))}
    </Row>
  );
}

const Swatch = styled.View`
  width: 10px;
  height: 4px;
  border-radius: 2px;
  background-color: ${({ $color }) => $color};
`;
