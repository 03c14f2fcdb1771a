import MapChrome from '../../map/components/MapChrome';
import RegionEdgeBanner from '../../map/components/RegionEdgeBanner';
import LayersButton from '../../map/picker/LayersButton';
import PoiChips from '../../places/components/PoiChips';
import SearchButton from '../../places/components/SearchButton';
import { Row } from '../../ui/components/layout';
import OfflineBanner from '../../ui/components/OfflineBanner';
import { SEARCH_LABEL } from './HomeSearchPanel';

export default function HomeTopBar({ home: { mapRef, sheet, open, poiFilter } }) {
  return (
    <MapChrome>
      <Row>
        <SearchButton label={SEARCH_LABEL} onPress={() => open('search')} />
        <LayersButton onPress={() => open('layers')} />
      </Row>
      {!sheet && <PoiChips filter={poiFilter} />}
      <OfflineBanner text="Search and routing need a connection." />
      {!sheet && <RegionEdgeBanner onShow={(bbox) => mapRef.current.fit(bbox)} />}
    </MapChrome>
  );
}
