import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

const ANDROID_HEADER_HEIGHT = 56;

/**
 * Shortens a scroll view by the keyboard on Android, where an edge-to-edge window keeps its size.
 * On iOS the scroll view makes room by itself.
 */
export default function KeyboardRoom({ isUnderHeader, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <Room
      behavior="padding"
      enabled={Platform.OS === 'android'}
      keyboardVerticalOffset={isUnderHeader ? top + ANDROID_HEADER_HEIGHT : 0}
    >
      {children}
    </Room>
  );
}

const Room = styled.KeyboardAvoidingView`
  flex: 1;
`;
