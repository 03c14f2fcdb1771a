/* global require */
import DayCell from './DayCell';
import MonthHeader from './MonthHeader';

const LOOK = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const EDGE_TO_EDGE = { paddingLeft: 0, paddingRight: 0 };

/** A month of days, of which `date` is chosen. */
export default function MonthCalendar({ date, today, onPick }) {
  // It brings all of lodash, which a screen that only might open it should not wait for.
  const { Calendar } = require('react-native-calendars');
  return (
    <Calendar
      initialDate={date}
      firstDay={1}
      showSixWeeks
      markedDates={{ [today]: { today: true }, [date]: { selected: true } }}
      customHeader={MonthHeader}
      dayComponent={DayCell}
      theme={LOOK}
      style={EDGE_TO_EDGE}
      onDayPress={(day) => onPick(day.dateString)}
    />
  );
}
