import { skyDayAt } from '@tarnway/core/sky/skyDay';
import { useMemo, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import Button from '../ui/components/Button';
import { ScrollPage } from '../ui/components/layout';
import DateBar from './components/DateBar';
import ForestCard from './components/ForestCard';
import HorizonCard from './components/HorizonCard';
import MoonCard from './components/MoonCard';
import OutlookHeading from './components/OutlookHeading';
import SunCard from './components/SunCard';
import TerrainBanner from './components/TerrainBanner';
import YearCard from './components/YearCard';
import useCsvExport from './hooks/useCsvExport';
import useOutlook from './hooks/useOutlook';

/** Sun and moon behind the terrain. Its params are a place: `{lat, lon, name, kind?, ele?}`. */
export default function SkyScreen({ route: { params: place } }) {
  const { drivers } = useServices();
  const { outlook, query } = useOutlook(place);
  const today = outlook.clock.dateAt(drivers.now());
  const [date, setDate] = useState(today);
  const day = useMemo(() => skyDayAt(outlook, date), [outlook, date]);
  const exporting = useCsvExport(outlook, day);

  return (
    <>
      <DateBar date={date} today={today} onChange={setDate} />
      <ScrollPage>
        <OutlookHeading outlook={outlook} day={day} isLoading={query.isLoading} />
        <TerrainBanner skyline={outlook.skyline} query={query} />
        <SunCard outlook={outlook} day={day} />
        <HorizonCard outlook={outlook} day={day} />
        <MoonCard outlook={outlook} day={day} />
        {day.trees && <ForestCard trees={day.trees} />}
        {outlook.skyline && <YearCard outlook={outlook} day={day} onPick={setDate} />}
        <Button
          label="Export CSV"
          icon="share-outline"
          disabled={query.isLoading}
          isBusy={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
      </ScrollPage>
    </>
  );
}
