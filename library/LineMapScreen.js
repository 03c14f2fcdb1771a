import FittedMapStage from '../map/components/FittedMapStage';
import useScrubbedPlace from '../map/hooks/useScrubbedPlace';
import PositionLayer from '../map/layers/PositionLayer';
import SavedLineLayer from '../map/layers/SavedLineLayer';
import ScrubLayer from '../map/layers/ScrubLayer';
import useSavedLine from '../services/useSavedLine';
import Sheet from '../ui/components/Sheet';
import LineGoneState from '../ui/route/LineGoneState';
import HeightsChart from './components/HeightsChart';
import useHeights from './hooks/useHeights';

const SHEET_HEIGHT = 190;

/** A saved route or track on a whole screen of map. Its params are `{kind, id}`. */
export default function LineMapScreen({ route }) {
  const { kind, id } = route.params;
  const { summary, item } = useSavedLine(kind, id);
  const heights = useHeights(item);
  const scrubbed = useScrubbedPlace();
  if (!summary) return <LineGoneState />;

  const sheet = (
    <Sheet title={summary.name}>
      {item && <HeightsChart heights={heights} onScrub={scrubbed.set} />}
    </Sheet>
  );
  return (
    <FittedMapStage bbox={summary.bbox} sheet={sheet} sheetHeight={SHEET_HEIGHT}>
      <SavedLineLayer kind={kind} item={item} />
      <PositionLayer />
      <ScrubLayer scrubbed={scrubbed} />
    </FittedMapStage>
  );
}
