import { growBbox } from '@tarnway/core/geo/bbox';
import { polygonsContain } from '@tarnway/core/geo/polygon';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import useRegion from '../../services/useRegion';
import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';

const SHOWN_AROUND_M = 5000;

/** Shows while the remembered view is centred outside the region. `onShow(bbox)` leads back. */
export default function RegionEdgeBanner({ onShow }) {
  const region = useRegion();
  const isOutside = useStore(
    useServices().lastView,
    ({ camera, regionName }) =>
      region != null &&
      region.name === regionName &&
      !polygonsContain(region.outline, camera.center),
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
