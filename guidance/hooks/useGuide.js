import { useServices } from '../../services/ServicesContext';
import useStoreInView from '../../ui/hooks/useStoreInView';

/** @returns {import('../createGuide').GuideState} */
export default function useGuide() {
  return useStoreInView(useServices().guide.store, (state) => state);
}
