import Banner from '../../ui/components/Banner';
import IconButton from '../../ui/components/IconButton';
import useBackPress from '../../ui/hooks/useBackPress';

/** Says what the next tap on the map will do. */
export default function IntentBanner({ intent: { type, index }, onRemove, onCancel }) {
  useBackPress(onCancel);
  const isMove = type === 'move';
  return (
    <Banner
      tone="accent"
      icon={isMove ? 'move' : 'add-circle-outline'}
      title={isMove ? `Move waypoint ${index + 1}` : `Insert between ${index} and ${index + 1}`}
      text="Tap the map, or search."
    >
      {isMove && (
        <IconButton
          icon="trash-outline"
          tone="danger"
          label="Remove it"
          onPress={() => onRemove(index)}
        />
      )}
      <IconButton icon="close" tone="muted" label="Cancel" onPress={onCancel} />
    </Banner>
  );
}
