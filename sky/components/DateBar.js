import { shiftDate } from '@tarnway/core/sky/clock';
import { useState } from 'react';
import styled from 'styled-components/native';
import { fullDateText } from '../../ui/calendar/dateWords';
import MonthCalendar from '../../ui/calendar/MonthCalendar';
import Button from '../../ui/components/Button';
import Dialog from '../../ui/components/Dialog';
import Stepper from '../../ui/components/Stepper';
import { readable, space } from '../../ui/theme';

export default function DateBar({ date, today, onChange }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const handleClose = () => setIsChoosing(false);

  function handlePick(picked) {
    onChange(picked);
    handleClose();
  }

  return (
    <Bar style={readable}>
      <Stepper
        label="Date"
        text={fullDateText(date)}
        stepLabels={['Previous day', 'Next day']}
        onStep={(days) => onChange(shiftDate(date, days))}
        onOpen={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Dialog
          title="Choose a date"
          onClose={handleClose}
          actions={
            <>
              <Button kind="plain" label="Cancel" onPress={handleClose} />
              <Button kind="secondary" label="Today" onPress={() => handlePick(today)} />
            </>
          }
        >
          <MonthCalendar date={date} today={today} onPick={handlePick} />
        </Dialog>
      )}
    </Bar>
  );
}

const Bar = styled.View`
  padding: ${space.hair}px ${space.gutter}px;
`;
