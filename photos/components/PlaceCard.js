import { growBbox } from '@tarnway/core/geo/bbox';
import MapPreviewCard from '../../map/components/MapPreviewCard';
import ChosenPlaceLayer from '../../places/layers/ChosenPlaceLayer';

const SURROUNDINGS_M = 250;

/** A mini map with a pin on a place. `onExpand` gets the box that it shows. */
export default function PlaceCard({ place: { lat, lon }, onExpand }) {
  const bbox = growBbox([lon, lat, lon, lat], SURROUNDINGS_M);
  return (
    <MapPreviewCard bbox={bbox} onExpand={() => onExpand(bbox)}>
      <ChosenPlaceLayer place={{ lat, lon }} />
    </MapPreviewCard>
  );
}
