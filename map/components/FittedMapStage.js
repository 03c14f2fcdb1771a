import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import RoundButton from '../../ui/components/RoundButton';
import { size } from '../../ui/theme';
import MapChrome from './MapChrome';
import MapStage from './MapStage';
import OutdoorMap from './OutdoorMap';

/** A screen whose map opens on `bbox`, above a `sheet` of `sheetHeight`. Children are layers. */
export default function FittedMapStage({ bbox, sheet, sheetHeight, children }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <MapStage>
      <OutdoorMap initialBbox={bbox} covered={{ top: top + size.mapButton, bottom: sheetHeight }}>
        {children}
      </OutdoorMap>
      <MapChrome>
        <RoundButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
      </MapChrome>
      {sheet}
    </MapStage>
  );
}
