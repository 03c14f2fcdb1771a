import FigureRow from '../components/FigureRow';
import useQuantities from '../hooks/useQuantities';
import { durationText } from '../quantities';
import { climbFigures } from './routeWords';

/** For `climb`, see `climbFigures`. */
export default function RouteFigures({ route, climb }) {
  const { distance, height } = useQuantities();
  const timeLabel =
    route.climbTimeS >= 60 ? `+ ${durationText(route.climbTimeS)} climb` : 'Est. time';
  const figures = [
    { label: 'Distance', value: distance(route.distanceM) },
    { label: timeLabel, value: durationText(route.estTimeS) },
    ...climbFigures(climb, height),
  ];
  return <FigureRow figures={figures} />;
}
