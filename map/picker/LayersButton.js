import RoundButton from '../../ui/components/RoundButton';

export default function LayersButton({ onPress }) {
  return <RoundButton icon="layers-outline" label="Map layers" onPress={onPress} />;
}
