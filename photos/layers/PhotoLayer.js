import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { pinZoom } from '@tarnway/core/places/pinGroups';
import { useMemo } from 'react';
import { MAX_ZOOM } from '../../map/camera';
import useViewport from '../../map/hooks/useViewport';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/settings';
import useUndeleted from '../hooks/useUndeleted';
import { boxOfCluster, boxToFetch, clusterPhotos } from '../photoPins';
import PhotoPin from './PhotoPin';

/** A pin with more photos than this zooms in, as long as it can. The others open as a list. */
const EASILY_LISTED = 12;
const ZOOM_STEP = 2;
const FRESH_FOR_MS = 30_000;

/** Everyone's photos, while their overlay is on. `onZoom` gets the camera to move to. */
export default function PhotoLayer({ onZoom }) {
  const navigation = useNavigation();
  const { api } = useServices();
  const viewport = useViewport();
  const isOn = useSetting('overlays').includes('photos');
  const bbox = boxToFetch(viewport).join(',');
  const { data } = useQuery({
    queryKey: ['photos', 'overview', bbox],
    queryFn: ({ signal }) => api.get('/photos', { params: { bbox }, signal }),
    enabled: isOn,
    placeholderData: keepPreviousData,
    staleTime: FRESH_FOR_MS,
  });
  const shown = useUndeleted(isOn ? data : null);
  const clusters = useMemo(() => clusterPhotos(shown, viewport), [shown, viewport]);

  function handlePress(cluster) {
    const [photo] = cluster.photos;
    const zoom = pinZoom(viewport.camera);
    if (cluster.count === 1) {
      navigation.navigate('Photo', { photo });
    } else if (cluster.count > EASILY_LISTED && zoom < MAX_ZOOM) {
      const { lat, lon } = photo;
      onZoom({ center: { lat, lon }, zoom: Math.min(zoom + ZOOM_STEP, MAX_ZOOM) });
    } else {
      navigation.navigate('PhotoCluster', { bbox: boxOfCluster(cluster, zoom) });
    }
  }

  return clusters.map((cluster) => (
    <PhotoPin
      key={cluster.photos[0].remoteId}
      photo={cluster.photos[0]}
      count={cluster.count}
      onPress={() => handlePress(cluster)}
    />
  ));
}
