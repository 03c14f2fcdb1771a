import * as Haptics from 'expo-haptics';

/** @typedef {{pulse: (kind: 'turn' | 'warning' | 'success') => Promise<void>}} HapticsDriver */

const PULSES = {
  turn: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** @type {HapticsDriver} */
export const haptics = { pulse: (kind) => PULSES[kind]() };
