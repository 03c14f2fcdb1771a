import { useSyncExternalStore } from 'react';
import useIsInView from './useIsInView';

const ignoreChanges = () => () => {};

/** `useStore` for what changes with each fix: a screen that nobody sees is not drawn again. */
export default function useStoreInView(store, select) {
  const subscribe = useIsInView() ? store.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
