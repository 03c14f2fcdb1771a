import { useReducer, useState } from 'react';
import FeatureListContext from './FeatureListContext';

function createList(onChange) {
  const elements = new Map();
  return {
    elements,
    put(element) {
      elements.set(element.key, element);
      onChange();
    },
    remove(key) {
      elements.delete(key);
      onChange();
    },
  };
}

/**
 * Hands the Features among its children to the map, oldest first. On Android, a child that is added
 * anywhere but last overwrites another in the map's list, and that one can never be removed again.
 */
export default function FeatureList({ children }) {
  const [, redraw] = useReducer((count) => count + 1, 0);
  const [list] = useState(() => createList(redraw));
  return (
    <FeatureListContext value={list}>
      {children}
      {[...list.elements.values()]}
    </FeatureListContext>
  );
}
