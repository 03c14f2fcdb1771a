import { memo, useMemo } from 'react';
import { useSetting } from '../../services/settings';
import { ink } from '../../ui/theme';
import { maskAround } from '../focus/maskAround';
import useFocusedShape from '../hooks/useFocusedShape';
import useMapDriver from '../hooks/useMapDriver';
import { STACKING } from '../stacking';

/** Darkens or fades the map outside the focused shape. */
function FocusMaskLayer() {
  const { Area } = useMapDriver();
  const shape = useFocusedShape();
  const mode = useSetting('focusMode');
  const opacity = useSetting('focusOpacity');
  const areas = useMemo(() => (shape ? maskAround(shape) : []), [shape]);
  if (mode === 'off' || opacity === 0) return null;
  return areas.map(({ outline, holes }, index) => (
    <Area
      key={index}
      outline={outline}
      holes={holes}
      fillColor={ink.focusMasks[mode](opacity)}
      zIndex={STACKING.focusMask}
    />
  ));
}

export default memo(FocusMaskLayer);
