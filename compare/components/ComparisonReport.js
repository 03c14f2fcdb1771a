import FactRow from '../../ui/components/FactRow';
import FigureRow from '../../ui/components/FigureRow';
import Label from '../../ui/components/Label';
import Section from '../../ui/components/Section';
import useQuantities from '../../ui/hooks/useQuantities';
import { durationText, percentText, timeDeltaText } from '../../ui/quantities';
import DeviationLegend from './DeviationLegend';
import TimelineChart from './TimelineChart';

const NO_TIMES = 'This track has no times to hold against the plan.';
const NOT_ALONG = 'This track does not run along the route.';

export default function ComparisonReport({ figures, timeline, track, route }) {
  const { distance } = useQuantities();
  return (
    <>
      <FigureRow
        figures={[
          { label: 'Coverage', value: percentText(figures.coveragePct) },
          { label: 'Mean deviation', value: distance(figures.meanDevM) },
          { label: 'Max deviation', value: distance(figures.maxDevM) },
          { label: 'Time delta', value: timeDeltaText(figures.timeDeltaS) },
        ]}
      />
      <DeviationLegend />
      <Section title="Time gained or lost">
        {timeline.length > 0 ? (
          <TimelineChart timeline={timeline} lengthM={track.distanceM} />
        ) : (
          <Label tone="muted">{figures.timeDeltaS === null ? NO_TIMES : NOT_ALONG}</Label>
        )}
      </Section>
      <Section title="Track and plan">
        <FactRow label="Moving time" value={durationText(track.movingS)} />
        <FactRow label="Estimated time" value={durationText(route.estTimeS)} />
        <FactRow label="Track’s length" value={distance(track.distanceM)} />
        <FactRow label="Route’s length" value={distance(route.distanceM)} />
        <Label variant="secondary" tone="muted">
          Coverage is the share of the route that the track came close to. Deviation is how far the
          track’s points lie from the route. Time delta is moving time less estimated time.
        </Label>
      </Section>
    </>
  );
}
