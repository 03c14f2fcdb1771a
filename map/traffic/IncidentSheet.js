import { lineLengthM } from '@tarnway/core/geo/distance';
import { clockAt } from '../../services/clockAt';
import Banner from '../../ui/components/Banner';
import Label from '../../ui/components/Label';
import NoteRow from '../../ui/components/NoteRow';
import Sheet from '../../ui/components/Sheet';
import useQuantities from '../../ui/hooks/useQuantities';
import { dayText, durationText } from '../../ui/quantities';
import { ageText } from './trafficWords';

const joined = (...parts) => parts.filter(Boolean).join(' · ') || undefined;

/** In the time of the incident's place, such as `Until 4 Nov 2026, 18:00`. */
function periodTexts(incident) {
  const clock = clockAt(incident);
  function momentText(isoTime) {
    const [date, time] = clock.stampText(Date.parse(isoTime)).split(' ');
    const day = date === clock.dateAt(Date.now()) ? 'today' : dayText(`${date}T12:00`);
    return `${day}, ${time.slice(0, 5)}`;
  }
  return [
    incident.endsAt && `Until ${momentText(incident.endsAt)}`,
    incident.startsAt && `Since ${momentText(incident.startsAt)}`,
  ].filter(Boolean);
}

function doubtAbout(incident, { status, incidents }, country) {
  if (status === 'offline' || country?.isStale) return 'This may be out of date.';
  const isGone = status === 'live' && !incidents.includes(incident);
  return isGone ? 'This is not among the latest reports for this view.' : null;
}

/** One incident, kept up to date from the `traffic` that it came from. */
export default function IncidentSheet({ incident: chosen, traffic, onClose }) {
  const { distance } = useQuantities();
  const incident = traffic.incidents.find(({ id }) => id === chosen.id) ?? chosen;
  const { title, road, line, isBothWays, delayS, text, source } = incident;
  const country = traffic.countries.find(({ code }) => code === incident.country);
  const { updatedAt, licence } = country ?? {};
  const doubt = doubtAbout(incident, traffic, country);
  const [period, since] = periodTexts(incident);
  const where = joined(road, line && distance(lineLengthM(line)), isBothWays && 'Both directions');
  return (
    <Sheet title={title} subtitle={where} onClose={onClose}>
      {doubt && <Banner icon="alert-circle-outline" text={doubt} />}
      {delayS > 0 && (
        <NoteRow icon="hourglass-outline" tone="danger" title={`${durationText(delayS)} delay`} />
      )}
      {text && <Label selectable>{text}</Label>}
      {period && <NoteRow icon="time-outline" title={period} text={since} />}
      <NoteRow
        icon="radio-outline"
        title={`Source: ${source}`}
        text={joined(updatedAt && `Updated ${ageText(updatedAt)}`, licence)}
      />
    </Sheet>
  );
}
