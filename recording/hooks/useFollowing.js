import { useEffect, useState } from 'react';
import useLivePosition from '../../map/hooks/useLivePosition';

/** Keeps the user in the middle of the map. Returns what switches that off and on. */
export default function useFollowing(mapRef) {
  const [isFollowing, setIsFollowing] = useState(true);
  const { lat, lon } = useLivePosition() ?? {};
  useEffect(() => {
    if (isFollowing && lat != null) mapRef.current.move({ center: { lat, lon } });
  }, [isFollowing, lat, lon, mapRef]);
  return setIsFollowing;
}
