import { CORRIDOR_M } from '@tarnway/core/areas/chooseCells';
import LineLayer from '../../map/layers/LineLayer';
import { STACKING } from '../../map/stacking';
import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';
import { Card } from '../../ui/components/layout';
import NotSavedBanner from '../../ui/components/NotSavedBanner';
import useQuantities from '../../ui/hooks/useQuantities';
import { ink, space } from '../../ui/theme';
import useAreaForm from '../hooks/useAreaForm';
import AreaHeading from './AreaHeading';
import LayersCard from './LayersCard';
import SizeRow from './SizeRow';

export default function AreaForm({ wanted, onStarted }) {
  const { name, cells, line, leavesRegion } = wanted;
  const { layers, setLayers, hasBase, sizing, starting, canStart } = useAreaForm(wanted, onStarted);
  const corridorNote = `at least ${useQuantities().distance(CORRIDOR_M)} to each side`;
  return (
    <>
      <AreaHeading name={name || 'New area'} note={line && corridorNote} cells={cells}>
        {line && <LineLayer line={line} color={ink.route} width={4} zIndex={STACKING.route} />}
      </AreaHeading>
      <Card $gap={space.edge}>
        <SizeRow sizing={sizing} />
        {starting.isError && <NotSavedBanner />}
        <Button
          label="Download"
          icon="cloud-download-outline"
          disabled={!canStart}
          isBusy={starting.isPending}
          onPress={() => starting.mutate()}
        />
      </Card>
      {leavesRegion && (
        <Banner
          tone="accent"
          icon="information-circle-outline"
          text="The area ends where Tarnway’s map does."
        />
      )}
      <LayersCard layers={layers} hasBase={hasBase} onChange={setLayers} />
    </>
  );
}
