import * as Haptics from 'expo-haptics';

const ignore = (): void => undefined;

export const haptics = {
  tick: (): void => void Haptics.selectionAsync().catch(ignore),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  error: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore),
};
