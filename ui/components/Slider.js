import NativeSlider from '@react-native-community/slider';
import { useTheme } from 'styled-components/native';
import { size } from '../theme';

const TARGET = { height: size.target };

export default function Slider({ label, value, min, max, onChange, ...props }) {
  const theme = useTheme();
  return (
    <NativeSlider
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      value={value}
      minimumValue={min}
      maximumValue={max}
      minimumTrackTintColor={theme.accent}
      maximumTrackTintColor={theme.outline}
      thumbTintColor={theme.accent}
      style={TARGET}
      onValueChange={onChange}
      {...props}
    />
  );
}
