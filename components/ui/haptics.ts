import * as Haptics from 'expo-haptics';

import { ignoreFailure } from '@/lib/errors/ignore-failure';

const HAPTIC_EFFECTS = {
  /** Chips, tabs and tools. */
  selection: () => Haptics.selectionAsync(),
  /** A task, or a placed pin. */
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  /** A delivery. */
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  /** Before deleting. */
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  void ignoreFailure(HAPTIC_EFFECTS[effect]());
}
