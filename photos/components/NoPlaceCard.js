import useLocate from '../../map/hooks/useLocate';
import Button from '../../ui/components/Button';
import Label from '../../ui/components/Label';
import { Card } from '../../ui/components/layout';

/** Asks for a photo's place. Only one just taken is offered the user's position: it may be home. */
export default function NoPlaceCard({ isJustTaken, onLocate, onPin }) {
  const { locate, isWaiting, dialog } = useLocate(onLocate);
  return (
    <Card>
      <Label tone="muted">This photo doesn’t say where it was taken.</Label>
      {isJustTaken && (
        <Button
          kind="secondary"
          icon="material:my-location"
          label="Use my position"
          isBusy={isWaiting}
          onPress={locate}
        />
      )}
      <Button kind="secondary" icon="location-outline" label="Place a pin" onPress={onPin} />
      {dialog}
    </Card>
  );
}
