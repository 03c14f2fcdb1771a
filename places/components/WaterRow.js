import NoteRow from '../../ui/components/NoteRow';

const DRINKABLE = { title: 'Drinkable water', tone: 'success' };
const UNKNOWN = {
  title: 'Not known if drinkable',
  text: 'Treat the water before you drink it.',
  tone: 'warning',
};
/** By the `drinking_water` tag. */
const VERDICTS = new Map([
  ['yes', DRINKABLE],
  ['treated', DRINKABLE],
  ['boil', { title: 'Boil before drinking', tone: 'warning' }],
  ['no', { title: 'No drinking water', tone: 'danger' }],
]);

/** Whether a place's water can be drunk. It shows for all water, and wherever else it is mapped. */
export default function WaterRow({ poi: { kind, category, tags } }) {
  const tagged = tags.drinking_water ?? (kind === 'drinkingWater' ? 'yes' : null);
  if (!tagged && category !== 'spring') return null;
  return <NoteRow icon="water-outline" {...(VERDICTS.get(tagged) ?? UNKNOWN)} />;
}
