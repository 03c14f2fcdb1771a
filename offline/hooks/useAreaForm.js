import { isBaseLayer } from '@tarnway/core/cartography/layers';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import useShownTileLayers from '../../map/hooks/useShownTileLayers';
import { useServices } from '../../services/ServicesContext';
import useOffline from '../../services/useOffline';
import { SPARE_BYTES, totalBytesOf } from '../areaRecord';

/** The layers to download, the query for their size, and the start of the download. */
export default function useAreaForm({ name, cells }, onStarted) {
  const { areas } = useServices();
  const shown = useShownTileLayers();
  const [layers, setLayers] = useState(shown.some(isBaseLayer) ? shown : ['outdoor', ...shown]);
  const hasBase = layers.some(isBaseLayer);

  const sizing = useQuery({
    queryKey: ['areaSize', cells, layers],
    async queryFn({ signal }) {
      const manifest = await areas.fetchManifest({ cells, layers }, signal);
      const [bytes, freeBytes] = [totalBytesOf(manifest), await areas.freeBytes()];
      return { manifest, bytes, freeBytes, lackingBytes: bytes + SPARE_BYTES - freeBytes };
    },
    enabled: !useOffline() && hasBase,
    gcTime: 0,
  });
  const { manifest, lackingBytes } = sizing.data ?? {};

  const starting = useMutation({
    mutationFn: () => areas.add({ name: name || manifest.name, cells, layers, manifest }),
    onSuccess: onStarted,
    gcTime: 0,
  });
  return {
    layers,
    setLayers,
    hasBase,
    sizing,
    starting,
    canStart: lackingBytes <= 0 && !starting.isSuccess,
  };
}
