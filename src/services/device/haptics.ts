import * as ExpoHaptics from 'expo-haptics';

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  play(effect: HapticEffect): void;
}

const PLAY_FUNCTIONS_BY_EFFECT: Record<HapticEffect, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const phoneHaptics: Haptics = {
  play(effect) {
    // A device without a vibration motor may reject, which must not affect the user's action.
    PLAY_FUNCTIONS_BY_EFFECT[effect]().catch(() => undefined);
  },
};
