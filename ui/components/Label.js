import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import { type } from '../theme';

/** All text. `variant` is a style of the theme's `type`, and `tone` is one of its colour roles. */
export default function Label({ variant = 'body', tone = 'text', isCentered, style, ...props }) {
  const [fontSize, weight] = type[variant];
  const { [tone]: color, scale = 1 } = useTheme();
  const look = {
    color,
    fontSize: Math.round(fontSize * scale),
    fontWeight: String(weight),
    fontVariant: ['tabular-nums'],
    flexShrink: 1,
    ...(isCentered && { textAlign: 'center' }),
  };
  return <Text style={[look, style]} {...props} />;
}
