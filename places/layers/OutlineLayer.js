import useMapDriver from '../../map/hooks/useMapDriver';
import { STACKING } from '../../map/stacking';

const FAINT_ALPHA_HEX = '14';

export default function OutlineLayer({ corners, color }) {
  const { Area } = useMapDriver();
  return (
    <Area
      outline={corners}
      fillColor={color + FAINT_ALPHA_HEX}
      strokeColor={color}
      strokeWidth={3}
      zIndex={STACKING.area}
    />
  );
}
