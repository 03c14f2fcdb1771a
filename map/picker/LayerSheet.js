import Sheet from '../../ui/components/Sheet';
import BaseChoices from './BaseChoices';
import FocusSection from './FocusSection';
import LegendSection from './LegendSection';
import OverlaySection from './OverlaySection';

/** Enough for the bases and overlays, and low enough to watch the map change. */
const PEEK_HEIGHT = 440;

/** The layer picker. `onShow(bbox)` asks for the map to be moved to the focused shape. */
export default function LayerSheet({ onShow, onClose }) {
  function handleShow(bbox) {
    onClose();
    onShow(bbox);
  }

  return (
    <Sheet title="Map layers" peekHeight={PEEK_HEIGHT} onClose={onClose}>
      <BaseChoices />
      <OverlaySection />
      <FocusSection onShow={handleShow} />
      <LegendSection />
    </Sheet>
  );
}
