import { useNavigation } from '@react-navigation/native';
import { bboxOfCell } from '@tarnway/core/areas/cells';
import { cellsAlong } from '@tarnway/core/areas/chooseCells';
import { bboxesOverlap } from '@tarnway/core/geo/bbox';
import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { areasCovering } from '../../services/heldAreas';
import { useHeldAreas } from '../../services/useAreas';
import useOffline from '../../services/useOffline';
import useRegion from '../../services/useRegion';
import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';
import IconButton from '../../ui/components/IconButton';
import useJob from '../../ui/hooks/useJob';

const SHOWN_FOR_MS = 30_000;

/** Offers to download a route that no offline area covers, while there is still a signal. */
export default function AreaOffer({ route }) {
  const navigation = useNavigation();
  const { areaOffer } = useServices();
  const [areas, region, isOffline] = [useHeldAreas(), useRegion(), useOffline()];
  const cells = useJob(cellsAlong, route.geometry) ?? [];
  const mapped = [...cells].filter(
    (cell) => region && bboxesOverlap(bboxOfCell(cell), region.bbox),
  );
  const handleClose = () => areaOffer.setState({ isDue: false });

  useEffect(() => {
    const timer = setTimeout(() => areaOffer.setState({ isDue: false }), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [areaOffer]);

  function handleDownload() {
    handleClose();
    navigation.navigate('NewArea', { isGuided: true });
  }

  if (isOffline || mapped.length === 0 || areasCovering(areas, mapped)) return null;
  return (
    <Banner
      tone="accent"
      icon="cloud-download-outline"
      text="Keep the map and rerouting with no signal."
    >
      <Button kind="plain" label="Download" onPress={handleDownload} />
      <IconButton icon="close" tone="muted" label="Not now" onPress={handleClose} />
    </Banner>
  );
}
