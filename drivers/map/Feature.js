import { cloneElement, useContext, useId, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import FeatureListContext from './FeatureListContext';

// React Native sorts children by their zIndex unless they are static, which would undo our order.
const UNSORTED = Platform.select({ android: { position: 'static', alignSelf: 'flex-start' } });

/** Puts one element of react-native-maps in the FeatureList. With a new key, it is added anew. */
export default function Feature({ children: element }) {
  const list = useContext(FeatureListContext);
  const key = `${useId()} ${element.key}`;
  useLayoutEffect(() => () => list.remove(key), [list, key]);
  useLayoutEffect(
    () => list.put(cloneElement(element, { key, style: UNSORTED })),
    [list, key, element],
  );
  return null;
}
