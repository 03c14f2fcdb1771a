import { useState } from 'react';
import { createStore } from 'zustand';

/**
 * Links a chart to a map without redrawing the screen between them: hand `set` to the chart's
 * `onScrub`, and the whole object to a ScrubLayer.
 */
export default function useScrubbedPlace() {
  const [scrubbed] = useState(() => {
    const store = createStore(() => ({ place: null }));
    return { store, set: (place) => store.setState({ place }) };
  });
  return scrubbed;
}
