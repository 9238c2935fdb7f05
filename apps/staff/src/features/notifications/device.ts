import * as Notifications from 'expo-notifications';
import { translator } from '@rollbook/core/locales/translator';
import { Platform } from 'react-native';
import { currentLanguage } from '@/src/locales/language';
import type { LocalNotification, Permission } from './shape';

const CHANNEL = 'parents';

/** Android asks for the permission only once the app has a channel. */
async function openChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: translator('notifications', currentLanguage())('title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function readPermission(): Promise<Permission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';
}

export async function askPermission(): Promise<Permission> {
  await openChannel();
  return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
}

export async function show({ id, title, body, destination }: LocalNotification): Promise<void> {
  // Without a handler, an app in front shows nothing.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: destination, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

export const dismissAll = (): Promise<void> => Notifications.dismissAllNotificationsAsync();

/** Also hears of the tap that started the app. Returns a function that stops listening. */
export function onTap(handle: (destination: unknown) => void): () => void {
  function take(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    handle(response.notification.request.content.data);
  }
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
