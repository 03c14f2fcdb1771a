import { bboxContains } from '@tarnway/core/geo/bbox';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import useRegion from '../../services/useRegion';
import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';

/** Shows while the remembered view is centred outside the region. `onShow(bbox)` leads back. */
export default function RegionEdgeBanner({ onShow }) {
  const region = useRegion();
  const isOutside = useStore(
    useServices().lastView,
    ({ camera, regionName }) =>
      region != null && region.name === regionName && !bboxContains(region.bbox, camera.center),
  );
  if (!isOutside) return null;
  return (
    <Banner
      tone="accent"
      icon="map-outline"
      title="Trail detail ends here"
      text={`The map covers ${region.name}.`}
    >
      <Button kind="plain" label="Go there" onPress={() => onShow(region.bbox)} />
    </Banner>
  );
}
