import { useQuery } from '@tanstack/react-query';
import { useServices } from './ServicesContext';
import { trafficOf, trafficQuery } from './traffic';
import useOffline from './useOffline';

/** @returns {import('./traffic').Traffic} That of a `{bbox}`, kept fresh. */
export default function useTraffic(area) {
  return trafficOf(useQuery(trafficQuery(useServices().api, area)), useOffline());
}
