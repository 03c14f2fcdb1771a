import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/settings';
import { areasAt, useHeldAreas } from '../../services/useAreas';
import useOffline from '../../services/useOffline';
import Banner from './Banner';

const holdsSlopes = ({ layers }) => layers.includes('slope');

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
  const areasHere = ({ camera }) => areasAt(areas, camera.center);
  const isInArea = useStore(lastView, (view) => areasHere(view).length > 0);
  const hasSlopes = useStore(lastView, (view) => areasHere(view).some(holdsSlopes));
  // A map without the slope colours would pass for gentle ground.
  const lacksSlopes = useSetting('overlays').includes('slope') && isInArea && !hasSlopes;
  const warning = lacksSlopes && texts.textInArea ? ' It has no slope angles.' : '';
  const text = `You’re offline. ${consequence(texts, areas.length > 0, isInArea)}${warning}`;
  return useOffline() && <Banner icon="cloud-offline-outline" text={text} />;
}
