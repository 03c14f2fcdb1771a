import { LIGHT_ABSENCE_TEXTS } from '@tarnway/core/sky/passage';
import FigureRow from '../../ui/components/FigureRow';
import { Card } from '../../ui/components/layout';
import { space } from '../../ui/theme';
import { eventText, minutesText } from '../skyWords';
import RiseAndSet from './RiseAndSet';

export default function SunCard({ outlook, day: { sun, light, directSunS } }) {
  const { clock } = outlook;
  const figures = [
    { label: 'First light', value: eventText(light.rise, clock, LIGHT_ABSENCE_TEXTS) },
    { label: 'Direct sun', value: minutesText(directSunS) },
    { label: 'Last light', value: eventText(light.set, clock, LIGHT_ABSENCE_TEXTS) },
  ];
  return (
    <Card $gap={space.edge}>
      <RiseAndSet body="sun" course={sun} outlook={outlook} />
      <FigureRow figures={figures} />
    </Card>
  );
}
