import Svg, { Circle, Path } from 'react-native-svg';
import useMapDriver from '../../map/hooks/useMapDriver';
import { STACKING } from '../../map/stacking';
import { placeIcon } from '../../ui/placeLooks';
import { ink, mapTheme } from '../../ui/theme';
import PinDisc from '../components/PinDisc';

const TIP = { x: 0.5, y: 1 };

/** Marks the place whose sheet is open. One with a disc gets a halo, which leaves its name in view. */
export default function ChosenPlaceLayer({ place }) {
  const { Pin } = useMapDriver();
  const pin = { place, label: 'Chosen place', zIndex: STACKING.chosenPin };
  if (place.poi || place.bookmark) {
    const [icon, color] = [placeIcon(place), place.bookmark?.color ?? mapTheme.danger];
    return (
      <Pin key="disc" {...pin} look={`${icon} ${color}`}>
        <PinDisc icon={icon} color={color} hasHalo />
      </Pin>
    );
  }
  return (
    <Pin {...pin} anchor={TIP}>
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
