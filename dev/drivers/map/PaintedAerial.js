import { ink, radius, space, type } from '../../../ui/theme';
import { apiUrl } from '../../apiUrl';
import LeafletTiles from './LeafletTiles';

const BELOW_ALL_TILES = -100;
const ABOVE_ALL_PANES = 1000;

const CAPTION = {
  position: 'absolute',
  margin: space.hair,
  zIndex: ABOVE_ALL_PANES,
  padding: '1px 6px',
  borderRadius: radius.field,
  background: ink.caption,
  font: `${type.badge[0]}px system-ui, sans-serif`,
  pointerEvents: 'none',
};

/** Stands in for Google's satellite pictures, and says so where Google's logo would be. */
export default function PaintedAerial({ left, bottom }) {
  return (
    <>
      <LeafletTiles urlTemplate={`${apiUrl}/aerial/{z}/{x}/{y}`} zIndex={BELOW_ALL_TILES} />
      <div style={{ ...CAPTION, bottom, left }}>Painted stand-in</div>
    </>
  );
}
