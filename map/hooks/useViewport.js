import { createContext, useContext } from 'react';

export const ViewportContext = createContext(null);

/** For layers: the `camera` and `bbox` of the map around them, as of when it last came to rest. */
export default function useViewport() {
  return useContext(ViewportContext);
}
