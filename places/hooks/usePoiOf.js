import { MAX_ZOOM } from '../../map/camera';
import usePoiLists from './usePoiLists';

/** The point of interest that a Place is. A bookmark of one covers its pin, and so stands for it. */
export default function usePoiOf({ lat, lon, poi, bookmark }) {
  const isPoint = bookmark?.shape === 'point';
  const { lists } = usePoiLists(isPoint ? { bbox: [lon, lat, lon, lat], zoom: MAX_ZOOM } : null);
  return poi ?? lists.flat().find((other) => other.lat === lat && other.lon === lon);
}
