import useLocate from '../../map/hooks/useLocate';
import Button from '../../ui/components/Button';
import Label from '../../ui/components/Label';

export default function StartHint({ onPick }) {
  const { locate, isWaiting, dialog } = useLocate(onPick);
  return (
    <>
      <Label tone="muted">
        Tap the map or search to set each waypoint. Tarnway finds the way between them.
      </Label>
      <Button
        kind="secondary"
        icon="material:my-location"
        label="Start where I am"
        isBusy={isWaiting}
        onPress={locate}
      />
      {dialog}
    </>
  );
}
