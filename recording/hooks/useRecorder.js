import { useSyncExternalStore } from 'react';
import { useServices } from '../../services/ServicesContext';
import useIsInView from '../../ui/hooks/useIsInView';

const ignoreChanges = () => () => {};

/** One field of the recorder's state. A screen that nobody sees is not drawn for each fix. */
export default function useRecorder(field) {
  const { store } = useServices().recorder;
  const subscribe = useIsInView() ? store.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => store.getState()[field]);
}
