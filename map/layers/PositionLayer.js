import { longitudeScale, METRES_PER_DEGREE } from '@tarnway/core/geo/distance';
import { useMemo } from 'react';
import { ink } from '../../ui/theme';
import useLivePosition from '../hooks/useLivePosition';
import useMapDriver from '../hooks/useMapDriver';
import { STACKING } from '../stacking';
import DotLayer from './DotLayer';

const CORNERS = 36;
/** A fix better than this is drawn without the circle of where the user might be. */
const SURE_WITHIN_M = 15;

function circleAround({ lat, lon, accuracyM }) {
  const degrees = accuracyM / METRES_PER_DEGREE;
  return Array.from({ length: CORNERS }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / CORNERS;
    return [
      lon + (degrees * Math.cos(angle)) / longitudeScale(lat),
      lat + degrees * Math.sin(angle),
    ];
  });
}

export default function PositionLayer({ zIndex = STACKING.positionPin, onPress }) {
  const { Area } = useMapDriver();
  const fix = useLivePosition();
  const circle = useMemo(() => fix?.accuracyM > SURE_WITHIN_M && circleAround(fix), [fix]);
  return (
    <>
      {circle && <Area outline={circle} fillColor={ink.positionHalo} zIndex={STACKING.accuracy} />}
      <DotLayer
        place={fix}
        color={ink.position}
        label="Your position"
        zIndex={zIndex}
        onPress={onPress}
      />
    </>
  );
}
