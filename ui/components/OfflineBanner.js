import { cellsMeeting } from '@tarnway/core/areas/cells';
import { growBbox } from '@tarnway/core/geo/bbox';
import { metresPerPoint } from '@tarnway/core/geo/mercator';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/settings';
import { areasAt, holdAll } from '../../services/heldAreas';
import { useHeldAreas } from '../../services/useAreas';
import useOffline from '../../services/useOffline';
import Banner from './Banner';

/** About how far the map reaches from its middle, in points. */
const VIEW_REACH = 300;

/** A map without the slope colours would pass for gentle ground. */
function slopeWarning(areas, { center: { lat, lon }, zoom }) {
  const view = growBbox([lon, lat, lon, lat], VIEW_REACH * metresPerPoint(lat, zoom));
  const withSlopes = areas.filter(({ layers }) => layers.includes('slope'));
  const hasSlopes = (cell) => holdAll(withSlopes, [cell]);
  const cells = areas.flatMap((area) => cellsMeeting(area.cells, view));
  if (cells.every(hasSlopes)) return '';
  return cells.some(hasSlopes) ? ' Part of it has no slope angles.' : ' It has no slope angles.';
}

function consequence({ text, textInArea }, hasAreas, isInArea) {
  if (!textInArea || !hasAreas) return text;
  if (isInArea) return `A downloaded area is in use. ${textInArea}`;
  return `Outside your downloaded areas, ${text[0].toLowerCase()}${text.slice(1)}`;
}

/**
 * Shows while the server is out of reach. `text` says what that means on this screen and, where a
 * downloaded area makes a difference, `textInArea` what it means while the map shows one.
 */
export default function OfflineBanner(texts) {
  const areas = useHeldAreas();
  const { lastView } = useServices();
  const isInArea = useStore(lastView, ({ camera }) => areasAt(areas, camera.center).length > 0);
  const wantsSlopes = useSetting('overlays').includes('slope') && isInArea && texts.textInArea;
  const warning = useStore(lastView, ({ camera }) =>
    wantsSlopes ? slopeWarning(areas, camera) : '',
  );
  const text = `You’re offline. ${consequence(texts, areas.length > 0, isInArea)}${warning}`;
  return useOffline() && <Banner icon="cloud-offline-outline" text={text} />;
}
