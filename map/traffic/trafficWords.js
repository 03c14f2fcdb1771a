import { DAY_MS, MINUTE_MS } from '@tarnway/core/units';
import { agoText, countText, durationText, listText } from '../../ui/quantities';

const namesOf = (countries) => listText(countries.map(({ name }) => name));
const oldestOf = (countries) => countries.map(({ updatedAt }) => updatedAt).sort()[0];

/** Such as `4 min ago`. */
export function ageText(isoTime) {
  const ageMs = Date.now() - Date.parse(isoTime);
  if (ageMs >= DAY_MS) return agoText(ageMs);
  const minutes = Math.floor(ageMs / MINUTE_MS);
  return minutes < 1 ? 'just now' : `${durationText(60 * minutes)} ago`;
}

/** What is wrong with the data, by status. */
const TROUBLES = {
  offline: () => 'Traffic is offline',
  uncovered: () => 'No traffic data here',
  missing(countries) {
    const lacking = countries.filter(({ hasGaps }) => hasGaps);
    const hasSome = lacking.every(({ updatedAt }) => updatedAt);
    return `Traffic data for ${namesOf(lacking)} is ${hasSome ? 'incomplete' : 'not available'}`;
  },
  stale: (countries) => `Traffic last updated ${ageText(oldestOf(countries))}`,
};

const roadsOf = (countries) => (countries.length === 1 ? countries[0].roads : 'main roads');

function tallyText({ countries, incidents, omitted }) {
  if (omitted > 0) return 'Zoom in to see all incidents';
  const tally = incidents.length > 0 ? countText(incidents.length, 'incident') : 'Nothing reported';
  return `${tally} on ${roadsOf(countries)}`;
}

/**
 * One short line on how things stand, so that no data never looks like clear roads.
 *
 * @type {(traffic: import('../../services/traffic').Traffic) => {text: string, isWarning: boolean}}
 */
export function trafficNote(traffic) {
  const { status, countries, isPartial } = traffic;
  if (status === 'loading') return { text: 'Loading traffic…', isWarning: false };
  if (status !== 'live') return { text: TROUBLES[status](countries), isWarning: true };
  if (isPartial) return { text: `Traffic data for ${namesOf(countries)} only`, isWarning: true };
  return { text: tallyText(traffic), isWarning: false };
}

/** What the layer picker says under the toggle. */
export function coverageText({ status, countries, isPartial }) {
  if (status === 'loading') return 'Checking this area…';
  if (status === 'offline') return 'Traffic is offline. It returns with the connection.';
  if (status === 'uncovered') return 'No traffic data for this area.';
  const sentences = [
    `${namesOf(countries)}: ${roadsOf(countries)} only.`,
    isPartial && 'No data for the rest of this view.',
    status !== 'live' && `${TROUBLES[status](countries)}.`,
  ];
  const text = sentences.filter(Boolean).join(' ');
  return text[0].toUpperCase() + text.slice(1);
}
