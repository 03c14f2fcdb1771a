import { useServices } from '../../services/ServicesContext';
import useStoreInView from '../../ui/hooks/useStoreInView';

/** One field of the recorder's state. */
export default function useRecorder(field) {
  return useStoreInView(useServices().recorder.store, (state) => state[field]);
}
