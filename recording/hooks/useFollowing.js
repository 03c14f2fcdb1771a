import { useEffect, useRef, useState } from 'react';
import useLivePosition from '../../map/hooks/useLivePosition';

/** Keeps the user in the middle of the map, from the first until `stop`, and again after `start`. */
export default function useFollowing(mapRef) {
  const [isFollowing, setIsFollowing] = useState(true);
  const nextMove = useRef({});
  const { lat, lon } = useLivePosition() ?? {};

  useEffect(() => {
    if (!isFollowing || lat == null) return;
    mapRef.current.move({ ...nextMove.current, center: { lat, lon } });
    nextMove.current = {};
  }, [isFollowing, lat, lon, mapRef]);

  return {
    stop: () => setIsFollowing(false),
    start(firstMove = {}) {
      nextMove.current = firstMove;
      setIsFollowing(true);
    },
  };
}
