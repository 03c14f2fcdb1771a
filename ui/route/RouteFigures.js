import FigureRow from '../components/FigureRow';
import useQuantities from '../hooks/useQuantities';
import { durationText } from '../quantities';

export default function RouteFigures({ route }) {
  const { distance, height } = useQuantities();
  // Without heights the climb is unknown, which is not the same as flat.
  const hasHeights = route.geometry.some((point) => point[2] != null);
  const timeLabel =
    route.climbTimeS >= 60 ? `+ ${durationText(route.climbTimeS)} climb` : 'Est. time';
  const figures = [
    { label: 'Distance', value: distance(route.distanceM) },
    { label: timeLabel, value: durationText(route.estTimeS) },
    { label: 'Ascent', value: height(hasHeights ? route.ascentM : null) },
    { label: 'Descent', value: height(hasHeights ? route.descentM : null) },
  ];
  return <FigureRow figures={figures} />;
}
