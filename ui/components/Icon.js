import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useTheme } from 'styled-components/native';

const MATERIAL = 'material:';

/** An Ionicons glyph, or a Material one when its name starts with `material:`. */
export default function Icon({ name, size = 22, tone = 'text', color }) {
  const theme = useTheme();
  const Glyph = name.startsWith(MATERIAL) ? MaterialIcons : Ionicons;
  return (
    <Glyph name={name.replace(MATERIAL, '')} size={size} color={color ?? theme[tone]} aria-hidden />
  );
}
