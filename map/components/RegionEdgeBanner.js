import { bboxRing, growBbox } from '@tarnway/core/geo/bbox';
import { pointToPlace } from '@tarnway/core/geo/coordinates';
import { polygonsContain } from '@tarnway/core/geo/polygon';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import useRegion from '../../services/useRegion';
import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';
import { bboxAround } from '../camera';

const SHOWN_AROUND_M = 5000;
/** In screen points. A route along the border is fitted with the map's centre just beyond it. */
const MIDDLE = { top: 60, right: 60, bottom: 60, left: 60 };

function middlePlaces(camera) {
  const corners = bboxRing(bboxAround(camera, MIDDLE));
  return [camera.center, ...corners.map(pointToPlace)];
}

/** Shows while the map's middle lies outside the region. `onShow(bbox)` leads back. */
export default function RegionEdgeBanner({ onShow }) {
  const region = useRegion();
  const isOutside = useStore(
    useServices().lastView,
    ({ camera, regionName }) =>
      region != null &&
      region.name === regionName &&
      !middlePlaces(camera).some((place) => polygonsContain(region.outline, place)),
  );
  if (!isOutside) return null;
  const { lat, lon } = region.center;
  return (
    <Banner
      tone="accent"
      icon="map-outline"
      title="Trail detail ends here"
      text={`The map covers ${region.name}.`}
    >
      <Button
        kind="plain"
        label="Go there"
        onPress={() => onShow(growBbox([lon, lat, lon, lat], SHOWN_AROUND_M))}
      />
    </Banner>
  );
}
