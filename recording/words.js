const OUTINGS = {
  hike: 'hike',
  cycle: 'ride',
  mtb: 'trail ride',
  run: 'run',
  ski: 'on skis',
  kayak: 'paddle',
};

const PARTS_OF_DAY = [
  { untilHour: 4, name: 'Night' },
  { untilHour: 12, name: 'Morning' },
  { untilHour: 17, name: 'Afternoon' },
  { untilHour: 22, name: 'Evening' },
  { untilHour: 24, name: 'Night' },
];

/** Such as `Morning hike`. */
export function suggestTrackName(activity, startedAt) {
  const hour = new Date(startedAt).getHours();
  return `${PARTS_OF_DAY.find(({ untilHour }) => hour < untilHour).name} ${OUTINGS[activity]}`;
}

const twoDigits = (number) => String(number).padStart(2, '0');

/** Such as `0:07:05`. */
export function stopwatchText(milliseconds) {
  const seconds = Math.floor(milliseconds / 1000);
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}:${twoDigits(seconds % 60)}`;
}
