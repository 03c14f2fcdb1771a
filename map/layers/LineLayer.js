import { simplifyLine, thinLine } from '@tarnway/core/geo/simplify';
import { memo, useMemo } from 'react';
import { ink } from '../../ui/theme';
import useMapDriver from '../hooks/useMapDriver';

const TOLERANCE_M = 0.5;
const MAX_DRAWN_POINTS = 5000;
const CASING_WIDTH = 2;

/** A `[lon, lat]` line with a white casing. */
function LineLayer({ line, color, width = 6, isDashed, zIndex }) {
  const { Line } = useMapDriver();
  const points = useMemo(() => simplifyLine(thinLine(line, MAX_DRAWN_POINTS), TOLERANCE_M), [line]);
  if (points.length < 2) return null;
  return (
    <>
      <Line
        points={points}
        color={ink.casing}
        width={width + 2 * CASING_WIDTH}
        zIndex={zIndex - 1}
      />
      <Line points={points} color={color} width={width} isDashed={isDashed} zIndex={zIndex} />
    </>
  );
}

export default memo(LineLayer);
