import FigureRow from '../components/FigureRow';
import useQuantities from '../hooks/useQuantities';
import { durationText } from '../quantities';
import { climbFigures, climbTimeText } from './routeWords';

/** For `climb`, see `climbFigures`. */
export default function RouteFigures({ route, climb }) {
  const { distance, height } = useQuantities();
  const figures = [
    { label: 'Distance', value: distance(route.distanceM) },
    { label: climbTimeText(route) ?? 'Est. time', value: durationText(route.estTimeS) },
    ...climbFigures(climb, height),
  ];
  return <FigureRow figures={figures} />;
}
