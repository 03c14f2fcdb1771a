import { useCallback, useRef, useState } from 'react';
import usePoiFilter from '../../places/hooks/usePoiFilter';

/**
 * What the parts of the home screen share.
 *
 * @typedef {object} Home
 * @property {{current: import('../../map/hooks/useMapHandle').MapHandle}} mapRef
 * @property {{name: string} | null} sheet The one open sheet, and the props it was opened with.
 * @property {(name: string, props?: object) => void} open Opens a sheet that HomeSheet lists.
 * @property {() => void} close
 * @property {object} poiFilter See usePoiFilter.
 *
 * @returns {Home}
 */
export default function useHome() {
  const mapRef = useRef(null);
  const [sheet, setSheet] = useState(null);
  const open = useCallback((name, props) => setSheet({ ...props, name }), []);
  const close = useCallback(() => setSheet(null), []);
  return { mapRef, sheet, open, close, poiFilter: usePoiFilter() };
}
