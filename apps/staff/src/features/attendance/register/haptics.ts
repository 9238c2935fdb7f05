import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device with no motor rejects.
export const feelTap = () => void selectionAsync().catch(() => undefined);
export const feelRefusal = () => void notificationAsync(NotificationFeedbackType.Error).catch(() => undefined);
