import type {Banner, Notifications} from '../../src/shared/device/notifications';
import {createListeners} from '../../src/shared/device/subscriptions';

const PERMISSIONS = {granted: 'granted', denied: 'denied', default: 'undetermined'} as const;

// An iPhone offers notifications only to a page that was added to the home screen.
const getPermission = async () =>
  'Notification' in window ? PERMISSIONS[Notification.permission] : 'denied';

export const createBrowserNotifications = (): Notifications => {
  const taps = createListeners<Banner['data']>();
  navigator.serviceWorker?.addEventListener('message', ({data}) => {
    if (data.tappedBanner) {
      taps.emit(data.tappedBanner);
    }
  });

  return {
    getPermission,
    requestPermission: async () => {
      if ((await getPermission()) === 'undetermined') {
        await Notification.requestPermission();
      }
      return getPermission();
    },
    show: async ({id, title, body, data}) => {
      if ((await getPermission()) !== 'granted') {
        return;
      }
      const options = {body, data, tag: id, icon: '/app/icon-192.png', badge: '/app/badge-96.png'};
      // Phone browsers show a banner only through the service worker.
      const registration = await navigator.serviceWorker?.getRegistration();
      if (registration?.active) {
        registration.active.postMessage({showBanner: {title, ...options}});
        return;
      }
      const banner = new Notification(title, options);
      banner.addEventListener('click', () => {
        window.focus();
        banner.close();
        taps.emit(data);
      });
    },
    onTap: taps.subscribe,
  };
};
