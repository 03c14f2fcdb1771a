import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import useOffline from '../../services/useOffline';
import { tilesInView } from '../tiles/tilesInView';
import useMapDriver from './useMapDriver';
import useViewport from './useViewport';

const RETRIES = 4;

/** Saves a layer's tiles wherever the surrounding map comes to rest. */
export default function useKeepViewedTiles(layer, { version, bbox: regionBbox }) {
  const { tileCache } = useServices();
  const { camera, bbox } = useViewport();
  const tiles = tilesInView(bbox, regionBbox, useMapDriver().tileZoomsAt(camera.zoom));
  useQuery({
    queryKey: ['tiles', layer, version, tiles],
    queryFn: ({ signal }) => tileCache.keep({ layer, version, tiles, signal }).then(() => null),
    enabled: !useOffline(),
    retry: RETRIES,
    staleTime: 0,
    gcTime: 0,
  });
}
