import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import useSupplies from '../../services/useSupplies';

/** Looks up the water and shelter of a route that came without them, and keeps them for offline. */
export default function useKeptSupplies({ geometry, supplies }) {
  const { guide } = useServices();
  const { supplies: found, isLoading } = useSupplies(supplies ? null : geometry);
  useEffect(() => {
    if (found) guide.keepSupplies(geometry, found);
  }, [guide, geometry, found]);
  return { supplies: supplies ?? found, isLoading };
}
