import Svg, { Circle, Path } from 'react-native-svg';
import useMapDriver from '../../map/hooks/useMapDriver';
import { STACKING } from '../../map/stacking';
import { ink, mapTheme } from '../../ui/theme';

const TIP = { x: 0.5, y: 1 };

/** The pin on the place whose sheet is open. */
export default function ChosenPlaceLayer({ place }) {
  const { Pin } = useMapDriver();
  return (
    <Pin place={place} anchor={TIP} label="Chosen place" zIndex={STACKING.chosenPin}>
      <Svg width={32} height={42}>
        <Path
          d="M16 40C11 32 2 25 2 16a14 14 0 0 1 28 0c0 9-9 16-14 24Z"
          fill={mapTheme.danger}
          stroke={ink.casing}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={16} cy={16} r={5} fill={ink.casing} />
      </Svg>
    </Pin>
  );
}
