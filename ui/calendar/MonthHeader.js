import IconButton from '../components/IconButton';
import Label from '../components/Label';
import { Grow, Row } from '../components/layout';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Its props come from react-native-calendars. */
export default function MonthHeader({ month, addMonth }) {
  return (
    <>
      <Row>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => addMonth(-1)} />
        <Grow>
          <Label variant="title" isCentered>
            {month.toString('MMMM yyyy')}
          </Label>
        </Grow>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => addMonth(1)} />
      </Row>
      <Row $gap={0} aria-hidden>
        {WEEKDAYS.map((name) => (
          <Grow key={name}>
            <Label variant="caption" tone="muted" isCentered numberOfLines={1}>
              {name}
            </Label>
          </Grow>
        ))}
      </Row>
    </>
  );
}
