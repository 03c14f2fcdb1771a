import Label from './Label';
import { Grow, Row } from './layout';

/** A name on the left, after an optional `mark` such as an icon, and its value on the right. */
export default function FactRow({ mark, label, value }) {
  return (
    <Row accessible>
      {mark}
      <Grow>
        <Label>{label}</Label>
      </Grow>
      <Label variant="secondary" tone="muted">
        {value}
      </Label>
    </Row>
  );
}
