import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import { areasAt, useHeldAreas } from '../../services/useAreas';
import useOffline from '../../services/useOffline';
import Banner from './Banner';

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
  const text = `You’re offline. ${consequence(texts, areas.length > 0, isInArea)}`;
  return useOffline() && <Banner icon="cloud-offline-outline" text={text} />;
}
