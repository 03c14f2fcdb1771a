// Dates here are text such as `2027-03-28`, which belongs to no time zone.
const writerOf = (fields) => {
  const formatter = new Intl.DateTimeFormat('en-GB', { ...fields, timeZone: 'UTC' });
  return (date) => formatter.format(Date.parse(date)).replace(',', '');
};

const DAY = { weekday: 'short', day: 'numeric', month: 'short' };

/** `Sun` */
export const weekdayText = writerOf({ weekday: 'short' });
/** `Sun 28 Mar` */
export const shortDateText = writerOf(DAY);
/** `Sun 28 Mar 2027` */
export const fullDateText = writerOf({ ...DAY, year: 'numeric' });
