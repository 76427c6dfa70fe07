/// <reference lib="webworker" />
import {createHandlerBoundToURL, precacheAndRoute} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

const listTabs = async () => {
  const tabs = await self.clients.matchAll({type: 'window', includeUncontrolled: true});
  return tabs.filter(tab => tab.url.startsWith(self.registration.scope));
};

// Only the app's own files and its pages have routes, so no API reply is ever cached here.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

self.addEventListener('activate', event => event.waitUntil(self.clients.claim()));

self.addEventListener('message', event => {
  // Taking over deletes the old release's files, which another open tab may still need.
  if (event.data === 'takeOverIfAlone') {
    event.waitUntil(listTabs().then(tabs => (tabs.length === 1 ? self.skipWaiting() : undefined)));
  }
});

const forwardTap = async ({data}: Notification) => {
  const tabs = await listTabs();
  // Each tab has its own session, so the tap goes back to the one that showed the banner.
  const tab = tabs.find(({id}) => id === data.tabId);
  tab?.postMessage({tappedBanner: data.banner});
  await ((tab ?? tabs[0])?.focus() ?? self.clients.openWindow(self.registration.scope));
};

self.addEventListener('message', event => {
  const {showBanner} = event.data;
  if (showBanner && event.source instanceof Client) {
    const data = {banner: showBanner.data, tabId: event.source.id};
    event.waitUntil(self.registration.showNotification(showBanner.title, {...showBanner, data}));
  }
});

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(forwardTap(event.notification));
});
