import { bboxOfBoxes } from '@tarnway/core/geo/bbox';
import FittedMapStage from '../map/components/FittedMapStage';
import useSavedLine from '../services/useSavedLine';
import Banner from '../ui/components/Banner';
import ProgressBar from '../ui/components/ProgressBar';
import Sheet from '../ui/components/Sheet';
import usePeekHeight from '../ui/hooks/usePeekHeight';
import LineGoneState from '../ui/route/LineGoneState';
import ComparisonReport from './components/ComparisonReport';
import useComparison from './hooks/useComparison';
import DeviationLayer from './layers/DeviationLayer';

const SHEET_HEIGHT = 310;

/** A track against a route. Its params are `{trackId, routeId}`. */
export default function CompareScreen({ route: { params } }) {
  const track = useSavedLine('tracks', params.trackId);
  const route = useSavedLine('routes', params.routeId);
  const { comparison, share, hasFailed } = useComparison(track.item, route.item);
  const peekHeight = usePeekHeight(SHEET_HEIGHT);
  if (!track.summary || !route.summary) return <LineGoneState />;

  function renderOutcome() {
    if (comparison)
      return <ComparisonReport {...comparison} track={track.item} route={route.item} />;
    if (hasFailed || track.isUnreadable || route.isUnreadable) {
      const text = 'The points of one of them can’t be read. Go back and choose another.';
      return (
        <Banner tone="danger" icon="alert-circle" title="They can’t be compared" text={text} />
      );
    }
    return <ProgressBar label="Comparing" share={share} />;
  }

  return (
    <FittedMapStage
      bbox={bboxOfBoxes([track.summary.bbox, route.summary.bbox])}
      sheetHeight={peekHeight}
      sheet={
        <Sheet
          title={track.summary.name}
          subtitle={`Compared with ${route.summary.name}`}
          peekHeight={peekHeight}
        >
          {renderOutcome()}
        </Sheet>
      }
    >
      {route.item && <DeviationLayer route={route.item} runs={comparison?.runs} />}
    </FittedMapStage>
  );
}
