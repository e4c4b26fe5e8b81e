import * as Haptics from 'expo-haptics';

/** A device with no haptic engine rejects, and the student loses nothing by it. */
function play(effect: Promise<void>): void {
  effect.catch(() => undefined);
}

export const haptics = {
  tap: (): void => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
