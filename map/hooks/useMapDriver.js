import { useServices } from '../../services/ServicesContext';

/** @returns {import('../../drivers/map').MapDriver} */
export default function useMapDriver() {
  return useServices().drivers.map;
}
