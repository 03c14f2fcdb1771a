import { DAY_MS } from '@tarnway/core/units';
import Banner from '../../ui/components/Banner';
import { agoText } from '../../ui/quantities';

const FRESH_FOR_MS = 7 * DAY_MS;

/** How old a trail condition is. An unknown age is never passed off as fresh. */
export default function AgeBanner({ photo: { takenAt, createdAt } }) {
  const ageMs = Date.now() - Date.parse(takenAt ?? createdAt);
  if (!takenAt) {
    const text = 'The photo has no date, and may be much older.';
    return <Banner icon="time-outline" title={`Shared ${agoText(ageMs)}`} text={text} />;
  }
  const look =
    ageMs < FRESH_FOR_MS ? { tone: 'accent' } : { text: 'The trail may have changed since.' };
  return <Banner icon="time-outline" title={`Taken ${agoText(ageMs)}`} {...look} />;
}
