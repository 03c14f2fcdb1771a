import { polygonsContain } from '@tarnway/core/geo/polygon';
import { useMemo } from 'react';
import { useSetting } from '../../services/settings';
import useFocusedShape from '../hooks/useFocusedShape';
import useMapDriver from '../hooks/useMapDriver';

/** The driver's Pin, which fades outside the focused shape: no mask can cover a pin. */
export default function PlacePinLayer(props) {
  const { lat, lon } = props.place;
  const { Pin } = useMapDriver();
  const shape = useFocusedShape();
  const isOn = useSetting('focusMode') !== 'off';
  const maskOpacity = useSetting('focusOpacity');
  const isOutside = useMemo(
    () => isOn && shape !== null && !polygonsContain(shape.polygons, { lat, lon }),
    [isOn, shape, lat, lon],
  );
  return <Pin {...props} opacity={isOutside ? 1 - maskOpacity : 1} />;
}
