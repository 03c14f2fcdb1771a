import { Pressable } from 'react-native';

const PRESSED = { opacity: 0.6 };
const DISABLED = { opacity: 0.4 };

/** Anything that can be tapped. It dims while it is pressed. */
export default function Touchable({ style, role = 'button', ...props }) {
  const look = ({ pressed }) => [style, pressed && PRESSED, props.disabled && DISABLED];
  return <Pressable role={role} style={look} {...props} />;
}
