import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import MonthCalendar from '../calendar/MonthCalendar';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import TimeSlider from '../components/TimeSlider';

/** Asks for the day and time at which a route starts, on the `clock` of its start. */
export default function StartDialog({ clock, startMs, onChoose, onClose }) {
  const { now } = useServices().drivers;
  const [date, setDate] = useState(clock.dateAt(startMs));
  const [minutes, setMinutes] = useState(Math.floor(clock.minutesAt(startMs)));
  const chosenMs = clock.instantOf(date, minutes);

  function handleChoose(atMs) {
    onChoose(atMs);
    onClose();
  }

  return (
    <Dialog
      title="When do you start?"
      onClose={onClose}
      actions={
        <>
          <Button kind="plain" label="Cancel" onPress={onClose} />
          <Button kind="secondary" label="Now" onPress={() => handleChoose(now())} />
          <Button label="Set" onPress={() => handleChoose(chosenMs)} />
        </>
      }
    >
      <MonthCalendar date={date} today={clock.dateAt(now())} onPick={setDate} />
      <TimeSlider
        label="Start time"
        text={clock.timeText(chosenMs)}
        minutes={minutes}
        onChange={setMinutes}
      />
    </Dialog>
  );
}
