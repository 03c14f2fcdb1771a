import { sumBy } from '@tarnway/core/numbers';
import { sunYearJob } from '@tarnway/core/sky/sunYear';
import { useMemo } from 'react';
import { shortDateText } from '../../ui/calendar/dateWords';
import ColorKey from '../../ui/chart/ColorKey';
import FigureRow from '../../ui/components/FigureRow';
import Label from '../../ui/components/Label';
import { Card } from '../../ui/components/layout';
import Spinner from '../../ui/components/Spinner';
import useJob from '../../ui/hooks/useJob';
import { wholeText } from '../../ui/quantities';
import { ink, space } from '../../ui/theme';
import YearChart from '../chart/YearChart';
import { minutesText } from '../skyWords';

const KEY = [
  { fill: ink.lights.sun, label: 'Direct sun' },
  { fill: ink.lights.shade, label: 'Shade' },
  { fill: ink.lights.twilight, label: 'Twilight' },
  { fill: ink.lights.dark, label: 'Dark' },
];

function figuresOf(days, { date, directSunS }) {
  const hours = sumBy(days, (day) => day.directSunS) / 3600;
  const sunless = days.filter((day) => day.directSunS === 0);
  return [
    { label: shortDateText(date), value: minutesText(directSunS) },
    { label: 'In the year', value: `${wholeText(hours)} h` },
    { label: 'Sunless days', value: wholeText(sunless.length) },
  ];
}

export default function YearCard({ outlook, day, onPick }) {
  const year = day.date.slice(0, 4);
  const request = useMemo(() => ({ outlook, year }), [outlook, year]);
  const days = useJob(sunYearJob, request);
  return (
    <Card $gap={space.edge}>
      <Label variant="title" role="heading">
        Direct sun through {year}
      </Label>
      {days?.[0].date.startsWith(year) ? (
        <>
          <YearChart days={days} date={day.date} onPick={onPick} />
          <ColorKey entries={KEY} />
          <FigureRow figures={figuresOf(days, day)} />
          <Label variant="secondary" tone="muted">
            Under a clear sky. Tap the chart to choose a day.
          </Label>
        </>
      ) : (
        <Spinner />
      )}
    </Card>
  );
}
