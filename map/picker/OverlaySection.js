import { slopeCaveat } from '@tarnway/core/cartography/legends';
import { useSetting } from '../../services/settings';
import useRegion from '../../services/useRegion';
import { Column } from '../../ui/components/layout';
import Section from '../../ui/components/Section';
import useQuantities from '../../ui/hooks/useQuantities';
import TrafficRow from '../traffic/TrafficRow';
import OverlayRow from './OverlayRow';

export default function OverlaySection() {
  const region = useRegion();
  const { height } = useQuantities();
  const hasTerrain = Boolean(region?.terrainResolutionM);
  const showsSlopes = useSetting('overlays').includes('slope');
  const slopeHint = region
    ? slopeCaveat(region.terrainResolutionM, height)
    : 'Needs a connection at first.';
  return (
    <Section title="Overlays">
      <Column $gap={0}>
        <OverlayRow overlay="roads" icon="material:signpost" hint="Made for the satellite map" />
        <OverlayRow overlay="pois" icon="material:place" />
        <OverlayRow overlay="photos" icon="material:photo-camera" />
        <TrafficRow />
        <OverlayRow
          overlay="slope"
          icon="material:landslide"
          hint={(showsSlopes || !hasTerrain) && slopeHint}
          disabled={!hasTerrain}
        />
      </Column>
    </Section>
  );
}
