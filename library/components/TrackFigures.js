import FigureRow from '../../ui/components/FigureRow';
import useQuantities from '../../ui/hooks/useQuantities';
import { durationText, wholeText } from '../../ui/quantities';
import { climbFigures } from '../../ui/route/routeWords';

export default function TrackFigures({ track, climb }) {
  const { distance, height, speed } = useQuantities();
  const figures = [
    { label: 'Distance', value: distance(track.distanceM) },
    { label: 'Moving time', value: durationText(track.movingS) },
    { label: 'Elapsed time', value: durationText(track.durationS) },
    ...climbFigures(climb, height),
    { label: 'Points', value: wholeText(track.pointCount) },
    {
      label: 'Average speed',
      value: speed(track.durationS ? track.distanceM / track.durationS : null),
    },
    { label: 'Top speed', value: speed(track.maxSpeedMs) },
  ];
  return <FigureRow figures={figures} columns={3} />;
}
