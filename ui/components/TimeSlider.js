import { DAY_MINUTES } from '@tarnway/core/sky/clock';
import Label from './Label';
import { Grow, Row } from './layout';
import Slider from './Slider';

const STEP_MINUTES = 5;

/** A time of day, as `minutes` from 00:00 and as `text`. */
export default function TimeSlider({ label, text, minutes, onChange }) {
  return (
    <Row>
      <Label variant="section">{text}</Label>
      <Grow>
        <Slider
          label={label}
          aria-valuetext={text}
          value={minutes}
          min={0}
          max={DAY_MINUTES - STEP_MINUTES}
          step={STEP_MINUTES}
          onChange={onChange}
        />
      </Grow>
    </Row>
  );
}
