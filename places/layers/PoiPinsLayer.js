import { useEffect } from 'react';
import useMapDriver from '../../map/hooks/useMapDriver';
import { STACKING } from '../../map/stacking';
import { placeIcon } from '../../ui/placeLooks';
import { ink } from '../../ui/theme';
import PinDisc from '../components/PinDisc';
import usePoisInView from '../hooks/usePoisInView';
import { placeOfPoi } from '../place';

export default function PoiPinsLayer({ category, onPress, onNone }) {
  const { Pin } = useMapDriver();
  const { pois, whyNone } = usePoisInView(category);

  useEffect(() => {
    onNone?.(whyNone);
  }, [onNone, whyNone]);

  return pois.map((poi) => (
    <Pin
      key={poi.osmId}
      place={poi}
      label={poi.name}
      zIndex={STACKING.placePin}
      onPress={() => onPress(placeOfPoi(poi))}
    >
      <PinDisc icon={placeIcon(poi)} color={ink.pois[poi.category]} />
    </Pin>
  ));
}
