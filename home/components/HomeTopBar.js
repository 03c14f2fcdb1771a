import MapChrome from '../../map/components/MapChrome';
import PoiChips from '../../places/components/PoiChips';
import SearchButton from '../../places/components/SearchButton';
import { Row } from '../../ui/components/layout';
import OfflineBanner from '../../ui/components/OfflineBanner';
import { SEARCH_LABEL } from './HomeSearchPanel';

export default function HomeTopBar({ home: { sheet, open, poiFilter } }) {
  return (
    <MapChrome>
      <Row>
        <SearchButton label={SEARCH_LABEL} onPress={() => open('search')} />
      </Row>
      {!sheet && <PoiChips filter={poiFilter} />}
      <OfflineBanner text="Search and routing need a connection." />
    </MapChrome>
  );
}
