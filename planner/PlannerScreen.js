import { useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import LocateButton from '../map/components/LocateButton';
import MapButtons from '../map/components/MapButtons';
import MapChrome from '../map/components/MapChrome';
import MapStage from '../map/components/MapStage';
import OutdoorMap from '../map/components/OutdoorMap';
import RegionEdgeBanner from '../map/components/RegionEdgeBanner';
import useRememberedView from '../map/hooks/useRememberedView';
import useRequestedBbox from '../map/hooks/useRequestedBbox';
import useScrubbedPlace from '../map/hooks/useScrubbedPlace';
import useSideColumn from '../map/hooks/useSideColumn';
import LayersButton from '../map/picker/LayersButton';
import LayerSheet from '../map/picker/LayerSheet';
import SearchButton from '../places/components/SearchButton';
import SearchPanel from '../places/components/SearchPanel';
import { useServices } from '../services/ServicesContext';
import ActivityBar from '../ui/components/ActivityBar';
import { Row } from '../ui/components/layout';
import OfflineBanner from '../ui/components/OfflineBanner';
import RoundButton from '../ui/components/RoundButton';
import usePeekHeight from '../ui/hooks/usePeekHeight';
import { floating, space } from '../ui/theme';
import HistoryButtons from './components/HistoryButtons';
import IntentBanner from './components/IntentBanner';
import NavigateButton from './components/NavigateButton';
import PlanSheet from './components/PlanSheet';
import usePlacing from './hooks/usePlacing';
import usePlan from './hooks/usePlan';
import useRevealPlan from './hooks/useRevealPlan';
import PlanLayers from './layers/PlanLayers';

const TOP_CHROME_HEIGHT = 124;
const SUMMARY_HEIGHT = 258;
/** A raised sheet leaves the map's credit in view and, on an upright screen, the activities. */
const LEFT_IN_VIEW = { upright: 152, sideways: 72 };
const SEARCH_LABEL = 'Search for a waypoint';

export default function PlannerScreen({ navigation }) {
  const { planner } = useServices();
  const draft = useStore(planner.draft);
  const plan = usePlan(draft);
  const placing = usePlacing(draft, plan);
  const mapRef = useRef(null);
  const view = useRememberedView(mapRef);
  useRequestedBbox(mapRef);
  const revealPlan = useRevealPlan(mapRef, draft, plan);
  const scrubbed = useScrubbedPlace();
  const insets = useSafeAreaInsets();
  const column = useSideColumn();
  const underChrome = column
    ? { top: insets.top, left: insets.left + space.edge + column.width }
    : { top: insets.top + TOP_CHROME_HEIGHT };
  const peekHeight = usePeekHeight(SUMMARY_HEIGHT, TOP_CHROME_HEIGHT);
  const leftInView = LEFT_IN_VIEW[column ? 'sideways' : 'upright'];
  const [isSearching, setIsSearching] = useState(false);
  const [isPickingLayers, setIsPickingLayers] = useState(false);
  const handleShow = (bbox) => mapRef.current.fit(bbox);

  function handlePick(place) {
    revealPlan();
    placing.place(place);
  }

  const handlePressWith = (action) => (place) => {
    if (isPickingLayers) setIsPickingLayers(false);
    else action(place, mapRef.current.camera().zoom);
  };

  return (
    <MapStage>
      <OutdoorMap
        {...view}
        covered={{ ...underChrome, bottom: peekHeight }}
        onPress={handlePressWith(placing.tap)}
        onLongPress={handlePressWith(placing.hold)}
      >
        <PlanLayers
          waypoints={draft.waypoints}
          route={plan.route}
          placing={placing}
          scrubbed={scrubbed}
          onZoom={(camera) => mapRef.current.move(camera)}
        />
      </OutdoorMap>
      <MapChrome bottom={peekHeight}>
        <MapButtons>
          <HistoryButtons />
          <LocateButton onLocate={(place) => mapRef.current.show(place)} />
          {plan.route && <NavigateButton draft={draft} plan={plan} />}
        </MapButtons>
      </MapChrome>
      <MapChrome>
        <Row>
          <RoundButton icon="arrow-back" label="Leave the planner" onPress={navigation.goBack} />
          <SearchButton label={SEARCH_LABEL} onPress={() => setIsSearching(true)} />
          <LayersButton onPress={() => setIsPickingLayers(true)} />
        </Row>
        <ActivityBar value={draft.activity} style={floating} onChange={planner.setActivity} />
        <OfflineBanner text="Routing needs a connection." textInArea="Routes keep within it." />
        <RegionEdgeBanner onShow={handleShow} />
        {placing.intent && (
          <IntentBanner
            intent={placing.intent}
            onRemove={planner.remove}
            onCancel={placing.cancel}
          />
        )}
      </MapChrome>
      <PlanSheet
        draft={draft}
        plan={plan}
        peekHeight={peekHeight}
        leftInView={leftInView}
        onPick={handlePick}
        onInsert={placing.startInsert}
        onScrub={scrubbed.set}
        onSaved={navigation.goBack}
      />
      {isPickingLayers && (
        <LayerSheet
          leftInView={leftInView}
          onShow={handleShow}
          onClose={() => setIsPickingLayers(false)}
        />
      )}
      {isSearching && (
        <SearchPanel
          label={SEARCH_LABEL}
          onPick={handlePick}
          onClose={() => setIsSearching(false)}
        />
      )}
    </MapStage>
  );
}
