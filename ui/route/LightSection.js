import { sumBy } from '@tarnway/core/numbers';
import { MINUTE_MS } from '@tarnway/core/units';
import { useState } from 'react';
import { shortDateText } from '../calendar/dateWords';
import ColorKey from '../chart/ColorKey';
import Icon from '../components/Icon';
import Label from '../components/Label';
import { Column, Row } from '../components/layout';
import Stepper from '../components/Stepper';
import useQuantities from '../hooks/useQuantities';
import { durationText } from '../quantities';
import { ink } from '../theme';
import { darknessText } from './darknessWords';
import StartDialog from './StartDialog';

const STEP_MS = 30 * MINUTE_MS;
const LIGHT_NAMES = {
  sun: 'Sun',
  trees: 'Under trees',
  shade: 'Shade',
  daylight: 'Daylight',
  twilight: 'Twilight',
  dark: 'Dark',
  later: 'After the first day',
};

function keyEntries({ runs, isFindingShade }) {
  return Object.entries(LIGHT_NAMES).flatMap(([light, name]) => {
    const own = runs.filter((run) => run.light === light);
    const time = durationText(sumBy(own, (run) => run.durationS));
    const remark = light === 'daylight' && !isFindingShade ? ', shade unknown' : '';
    return own.length > 0 ? { fill: ink.lights[light], label: `${name} ${time}${remark}` } : [];
  });
}

/** What a RouteLight adds up to, its warning, and the choice of a start time. */
export default function LightSection({ light, route }) {
  const { clock, startMs, setStartMs } = light;
  const { distance } = useQuantities();
  const [isChoosing, setIsChoosing] = useState(false);
  const warning = darknessText(route, light, distance);

  return (
    <Column>
      <ColorKey entries={keyEntries(light)} />
      <Stepper
        label="Change the time"
        text={`Start ${shortDateText(clock.dateAt(startMs))}, ${clock.timeText(startMs)}`}
        stepLabels={['Start 30 minutes earlier', 'Start 30 minutes later']}
        onStep={(direction) => setStartMs(startMs + direction * STEP_MS)}
        onOpen={() => setIsChoosing(true)}
      />
      {warning && (
        <Row accessible aria-live="polite">
          <Icon name="moon" size={18} tone="warning" />
          <Label variant="secondary" tone="warning">
            {warning}
          </Label>
        </Row>
      )}
      {isChoosing && (
        <StartDialog
          clock={clock}
          startMs={startMs}
          onChoose={setStartMs}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Column>
  );
}
