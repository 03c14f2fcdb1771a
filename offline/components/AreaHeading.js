import { bboxOfCells, cellsAreaM2 } from '@tarnway/core/areas/cells';
import MapPreviewCard from '../../map/components/MapPreviewCard';
import AreaEdgeLayer from '../../map/layers/AreaEdgeLayer';
import Label from '../../ui/components/Label';
import { Column } from '../../ui/components/layout';
import useQuantities from '../../ui/hooks/useQuantities';

/** An area's name, its extent, and its outline on a map. Children are more layers. */
export default function AreaHeading({ name, note, cells, children }) {
  const extent = useQuantities().area(cellsAreaM2(cells));
  return (
    <>
      <Column $gap={2}>
        <Label variant="screen" role="heading" numberOfLines={3}>
          {name}
        </Label>
        <Label variant="secondary" tone="muted">
          {note ? `${extent} · ${note}` : extent}
        </Label>
      </Column>
      <MapPreviewCard bbox={bboxOfCells(cells)}>
        <AreaEdgeLayer cells={cells} />
        {children}
      </MapPreviewCard>
    </>
  );
}
