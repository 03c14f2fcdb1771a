import { useEffect } from 'react';
import PlacePinLayer from '../../map/layers/PlacePinLayer';
import { STACKING } from '../../map/stacking';
import { placeIcon } from '../../ui/placeLooks';
import { ink } from '../../ui/theme';
import PinDisc from '../components/PinDisc';
import usePoisInView from '../hooks/usePoisInView';
import { placeOfPoi } from '../place';

export default function PoiPinsLayer({ category, onPress, onNone }) {
  const { pois, whyNone } = usePoisInView(category);

  useEffect(() => {
    onNone?.(whyNone);
  }, [onNone, whyNone]);

  return pois.map((poi) => (
    <PlacePinLayer
      key={poi.osmId}
      place={poi}
      label={poi.name}
      zIndex={STACKING.placePin}
      onPress={() => onPress(placeOfPoi(poi))}
    >
      <PinDisc icon={placeIcon(poi)} color={ink.pois[poi.category]} />
    </PlacePinLayer>
  ));
}
