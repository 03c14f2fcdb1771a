import MapChrome from '../../map/components/MapChrome';
import SearchButton from '../../places/components/SearchButton';
import { Row } from '../../ui/components/layout';
import OfflineBanner from '../../ui/components/OfflineBanner';
import { SEARCH_LABEL } from './HomeSearchPanel';

export default function HomeTopBar({ home: { open } }) {
  return (
    <MapChrome>
      <Row>
        <SearchButton label={SEARCH_LABEL} onPress={() => open('search')} />
      </Row>
      <OfflineBanner text="Search and routing need a connection." />
    </MapChrome>
  );
}
