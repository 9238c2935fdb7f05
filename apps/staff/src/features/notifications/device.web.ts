import type { LocalNotification, Permission } from './shape';

/* Phone browsers show notifications only through a service worker. Ours passes taps on: see public/notification-tap.js. */

const supported = () => 'Notification' in window && 'serviceWorker' in navigator;

const named = (permission: NotificationPermission): Permission => (permission === 'default' ? 'unasked' : permission);

export const readPermission = (): Promise<Permission> =>
  Promise.resolve(supported() ? named(Notification.permission) : 'unsupported');

export const askPermission = async (): Promise<Permission> =>
  supported() ? named(await Notification.requestPermission()) : 'unsupported';

export async function show({ id, title, body, destination }: LocalNotification): Promise<void> {
  const options = { tag: id, renotify: true, body, data: destination, icon: '/icon.svg' };
  await (await navigator.serviceWorker.ready).showNotification(title, options);
}

export async function dismissAll(): Promise<void> {
  const worker = supported() ? await navigator.serviceWorker.getRegistration() : undefined;
  for (const notification of (await worker?.getNotifications()) ?? []) notification.close();
}

export function onTap(handle: (destination: unknown) => void): () => void {
  if (!supported()) return () => undefined;
  const listener = ({ data }: MessageEvent<unknown>) => handle(data);
  navigator.serviceWorker.addEventListener('message', listener);
  return () => navigator.serviceWorker.removeEventListener('message', listener);
}
