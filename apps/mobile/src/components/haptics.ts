import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export type HapticKind = keyof typeof HAPTIC_EFFECTS;

/** Never rejects: a phone without a vibration motor must still perform the action. */
export function playHaptic(kind: HapticKind): void {
  HAPTIC_EFFECTS[kind]().catch(() => undefined);
}
