import { useState } from 'react';

/** Links the PoiChips to a PoiLayer: the chosen `category`, and why the layer shows none of it. */
export default function usePoiFilter() {
  const [category, setCategory] = useState(null);
  const [whyNone, setWhyNone] = useState(null);
  const toggle = (tapped) => setCategory(tapped === category ? null : tapped);
  return { category, toggle, whyNone, setWhyNone };
}
