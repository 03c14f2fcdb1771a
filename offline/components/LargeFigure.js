import { View } from 'react-native';
import Label from '../../ui/components/Label';

export default function LargeFigure({ label, value, variant = 'readout' }) {
  return (
    <View role="group" accessible aria-label={`${label}: ${value}`}>
      <Label tone="muted">{label}</Label>
      <Label variant={variant} selectable>
        {value}
      </Label>
    </View>
  );
}
