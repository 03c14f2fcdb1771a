import { PLACE_KINDS } from '@tarnway/core/places/kinds';
import Button from '../../ui/components/Button';
import { Grow, Row } from '../../ui/components/layout';
import Sheet from '../../ui/components/Sheet';

export default function PlaceSheet({ place, onPlanFrom, onPlanTo, onClose }) {
  return (
    <Sheet title={place.name} subtitle={PLACE_KINDS[place.kind]?.label} onClose={onClose}>
      <Row>
        <Grow>
          <Button kind="secondary" label="Plan from here" onPress={onPlanFrom} />
        </Grow>
        <Grow>
          <Button label="Plan to here" onPress={onPlanTo} />
        </Grow>
      </Row>
    </Sheet>
  );
}
