import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useTheme } from 'styled-components/native';

const MATERIAL = 'material:';

/** An Ionicons glyph, or a Material one when its name starts with `material:`. */
export default function Icon({ name, size = 22, tone = 'text', color }) {
  const { [tone]: toneColor, scale = 1 } = useTheme();
  const Glyph = name.startsWith(MATERIAL) ? MaterialIcons : Ionicons;
  return (
    <Glyph
      name={name.replace(MATERIAL, '')}
      size={Math.round(size * scale)}
      color={color ?? toneColor}
      aria-hidden
    />
  );
}
