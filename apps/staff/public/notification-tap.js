// Part of the service worker. A tap on a notification leads the latest tab to its place, or opens one there.
async function openPlace(place) {
  const tabs = await self.clients.matchAll({ type: 'window' });
  const tab = tabs.find(({ url }) => !new URL(url).pathname.startsWith('/p/'));
  if (!tab) return self.clients.openWindow(place.href);
  tab.postMessage(place);
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openPlace(event.notification.data));
});
