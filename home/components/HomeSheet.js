import HomeDestinationPanel from './HomeDestinationPanel';
import HomeDrawingSheet from './HomeDrawingSheet';
import HomeIncidentSheet from './HomeIncidentSheet';
import HomeLayerSheet from './HomeLayerSheet';
import HomePlaceSheet from './HomePlaceSheet';
import HomeSearchPanel from './HomeSearchPanel';

/** Each gets `home`, `onClose` and the props that it was opened with. */
const SHEETS = {
  search: HomeSearchPanel,
  destination: HomeDestinationPanel,
  layers: HomeLayerSheet,
  place: HomePlaceSheet,
  incident: HomeIncidentSheet,
  drawing: HomeDrawingSheet,
};

export default function HomeSheet({ home }) {
  const { name, ...props } = home.sheet;
  const OpenSheet = SHEETS[name];
  return <OpenSheet {...props} home={home} onClose={home.close} />;
}
