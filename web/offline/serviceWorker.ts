/// <reference lib="webworker" />
import {PrecacheController, PrecacheRoute} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';

import {LINK_PAGE} from '../../contract/privateAddresses';

declare const self: ServiceWorkerGlobalScope;

const listTabs = async () => {
  const tabs = await self.clients.matchAll({type: 'window', includeUncontrolled: true});
  return tabs.filter(tab => tab.url.startsWith(self.registration.scope));
};

const precache = new PrecacheController();
precache.addToCacheList(self.__WB_MANIFEST);

// Only the app's own files and its pages have routes, so no API reply is ever cached here.
registerRoute(new PrecacheRoute(precache));
registerRoute(new NavigationRoute(precache.createHandlerBoundToURL('index.html')));

let linkTabs: readonly WindowClient[] = [];

/** The installed release may not understand a newer link, and a link's page holds no typed work. */
const takeOverLinks = async () => {
  const tabs = await listTabs();
  if (tabs.every(({url}) => LINK_PAGE.test(new URL(url).pathname))) {
    linkTabs = tabs;
    void self.skipWaiting();
  }
};

const claimTabs = async () => {
  await self.clients.claim();
  // Not awaited: a page cannot load until this worker has finished activating.
  linkTabs.forEach(tab => tab.navigate(tab.url).catch(() => {}));
};

self.addEventListener('install', event =>
  event.waitUntil(precache.install(event).then(takeOverLinks)),
);
self.addEventListener('activate', event =>
  event.waitUntil(precache.activate(event).then(claimTabs)),
);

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
