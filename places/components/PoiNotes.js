import HoursRow from './HoursRow';
import WaterRow from './WaterRow';

export default function PoiNotes({ poi }) {
  return (
    <>
      <WaterRow poi={poi} />
      {Boolean(poi.tags.opening_hours) && <HoursRow poi={poi} />}
    </>
  );
}
