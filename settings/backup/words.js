import { countText, listText, wholeText } from '../../ui/quantities';

const countTexts = (counts) =>
  counts
    .filter(({ count }) => count > 0)
    .map(({ count, noun: [one, many] }) => `${wholeText(count)} ${count === 1 ? one : many}`);

const sentences = (...parts) => parts.filter(Boolean).join(' ');

/** Such as `backup-2027-06-21.tarnway`, by the phone's own calendar. */
export function backupFileName(date) {
  const day = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `backup-${day.map((part) => String(part).padStart(2, '0')).join('-')}.tarnway`;
}

export const backupOutcome = ({ counts, unreadableCount, isRecording }) => ({
  title: unreadableCount > 0 ? 'Backup made, with gaps' : 'Backup made',
  text: sentences(
    `It holds ${listText([...countTexts(counts), 'your settings'])}.`,
    unreadableCount > 0 && `It lacks ${countText(unreadableCount, 'item')} that can’t be read.`,
    isRecording && 'It lacks your unsaved recording.',
    'Check that you saved it in a private place, away from this phone.',
  ),
});

export function restoreOutcome({ counts, tally: { known, later } }) {
  const added = countTexts(counts);
  if (added.length === 0) {
    return { title: 'Nothing to add', text: 'All that this backup holds is already here.' };
  }
  return {
    title: 'Backup restored',
    text: sentences(
      `Added ${listText(added)}.`,
      later > 0 &&
        `It holds a later version of ${countText(later, 'route')}, so you now have both.`,
      known > 0 && `Skipped ${countText(known, 'item')} that you already have.`,
    ),
  };
}
