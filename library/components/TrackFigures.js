import FigureRow from '../../ui/components/FigureRow';
import useQuantities from '../../ui/hooks/useQuantities';
import { durationText, wholeText } from '../../ui/quantities';

export default function TrackFigures({ track }) {
  const { distance, height, speed } = useQuantities();
  // Without heights the climb is unknown, which is not the same as flat.
  const hasHeights = track.segments.some((points) => points.some((point) => point.ele != null));
  const figures = [
    { label: 'Distance', value: distance(track.distanceM) },
    { label: 'Moving time', value: durationText(track.movingS) },
    { label: 'Elapsed time', value: durationText(track.durationS) },
    { label: 'Ascent', value: height(hasHeights ? track.ascentM : null) },
    { label: 'Descent', value: height(hasHeights ? track.descentM : null) },
    { label: 'Points', value: wholeText(track.pointCount) },
    {
      label: 'Average speed',
      value: speed(track.durationS ? track.distanceM / track.durationS : null),
    },
    { label: 'Top speed', value: speed(track.maxSpeedMs) },
  ];
  return <FigureRow figures={figures} columns={3} />;
}
