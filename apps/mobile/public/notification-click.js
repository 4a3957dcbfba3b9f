// Part of the service worker. A tap on a notification opens its budget or bill.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});

async function open({ data, href }) {
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return self.clients.openWindow(href);
  tab.postMessage({ tappedAlert: data });
  return tab.focus();
}
