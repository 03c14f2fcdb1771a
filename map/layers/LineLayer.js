import { sketchLines } from '@tarnway/core/geo/sketch';
import { memo } from 'react';
import useJob from '../../ui/hooks/useJob';
import { ink } from '../../ui/theme';
import useMapDriver from '../hooks/useMapDriver';

const CASING_WIDTH = 2;

const sketchOne = (line) => sketchLines([line]);

/** A `[lon, lat]` line with a white casing. */
function LineLayer({ line, color, width = 6, isDashed, zIndex }) {
  const { Line } = useMapDriver();
  const [points] = useJob(sketchOne, line) ?? [[]];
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
