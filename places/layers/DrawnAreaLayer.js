import { crossesItself, MIN_CORNERS } from '@tarnway/core/places/outline';
import useMapDriver from '../../map/hooks/useMapDriver';
import { STACKING } from '../../map/stacking';
import { ink, mapTheme } from '../../ui/theme';
import PinDisc from '../components/PinDisc';
import OutlineLayer from './OutlineLayer';

/** The area that is being drawn. Dragging a corner calls `onChange` with all the corners. */
export default function DrawnAreaLayer({ corners, onChange }) {
  const { Line, Pin } = useMapDriver();
  const color = crossesItself(corners) ? mapTheme.danger : ink.bookmarks.Violet;
  const handleMove = (moved, { lat, lon }) =>
    onChange(corners.map((corner, index) => (index === moved ? [lon, lat] : corner)));
  return (
    <>
      {corners.length === 2 && (
        <Line points={corners} color={color} width={3} zIndex={STACKING.area} />
      )}
      {corners.length >= MIN_CORNERS && <OutlineLayer corners={corners} color={color} />}
      {corners.map(([lon, lat], index) => (
        <Pin
          key={index}
          place={{ lat, lon }}
          label={`Corner ${index + 1}`}
          look={color}
          zIndex={STACKING.waypointPin}
          onMove={(place) => handleMove(index, place)}
        >
          <PinDisc text={index + 1} color={color} />
        </Pin>
      ))}
    </>
  );
}
