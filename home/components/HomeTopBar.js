import MapChrome from '../../map/components/MapChrome';
import RegionEdgeBanner from '../../map/components/RegionEdgeBanner';
import FocusChip from '../../map/focus/FocusChip';
import LayersButton from '../../map/picker/LayersButton';
import TrafficChip from '../../map/traffic/TrafficChip';
import PoiChips from '../../places/components/PoiChips';
import SearchButton from '../../places/components/SearchButton';
import useRegion from '../../services/useRegion';
import { useSetting } from '../../services/settings';
import { Row } from '../../ui/components/layout';
import OfflineBanner from '../../ui/components/OfflineBanner';
import useIsShortScreen from '../../ui/hooks/useIsShortScreen';
import { CLEAR_OF_CHROME } from '../clearance';
import { SEARCH_LABEL } from './HomeSearchPanel';

export default function HomeTopBar({ home: { mapRef, sheet, open, poiFilter } }) {
  const offlineText = useRegion()
    ? 'Search and routing need a connection.'
    : 'Connect once to load the map.';
  const showsTraffic = useSetting('overlays').includes('traffic');
  // On a short screen a sheet would cut the banner in half, and the rest would cover the map's logo.
  const hidesBanner = useIsShortScreen() && sheet;
  const handleShow = (bbox) => mapRef.current.fit(bbox, CLEAR_OF_CHROME);
  return (
    <MapChrome>
      <Row>
        <SearchButton label={SEARCH_LABEL} onPress={() => open('search')} />
        <LayersButton onPress={() => open('layers')} />
      </Row>
      {!sheet && <PoiChips filter={poiFilter} />}
      {!sheet && <FocusChip onShow={handleShow} />}
      {!sheet && showsTraffic && <TrafficChip />}
      {!hidesBanner && (
        <OfflineBanner text={offlineText} textInArea="Search and routing work within it." />
      )}
      {!sheet && <RegionEdgeBanner onShow={handleShow} />}
    </MapChrome>
  );
}
