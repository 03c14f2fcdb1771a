import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../services/ServicesContext';

const ignoreChanges = () => () => {};

/** One field of the recorder's state. A screen that lies under another is spared each fix. */
export default function useRecorder(field) {
  const { store } = useServices().recorder;
  const subscribe = useIsFocused() ? store.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => store.getState()[field]);
}
