import { PLACE_KINDS } from '@tarnway/core/places/kinds';
import Button from '../../ui/components/Button';
import Sheet from '../../ui/components/Sheet';
import ActionGrid from './ActionGrid';

export default function PlaceSheet({ place, actions, onNavigate, onClose }) {
  return (
    <Sheet
      title={place.name}
      subtitle={PLACE_KINDS[place.kind]?.label}
      action={<Button label="Navigate" onPress={() => onNavigate()} />}
      onClose={onClose}
    >
      <ActionGrid actions={actions} />
    </Sheet>
  );
}
