import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** The part of a MapStage that the keyboard leaves free. A Sheet with a text field goes in it. */
export default function AboveKeyboard({ children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.clear]}>
      <View style={styles.clear}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ clear: { flex: 1, pointerEvents: 'box-none' } });
