import notifee, {AndroidImportance, AuthorizationStatus, EventType} from '@notifee/react-native';
import type {Event, Notification} from '@notifee/react-native';
import {getI18n} from 'react-i18next';
import {Linking, Platform} from 'react-native';

import type {Banner, NotificationPermission, Notifications} from '../device/notifications';
import type {Storage} from '../device/storage';
import {createListeners} from '../device/subscriptions';
import {colors} from '../theme/colors';

const CHANNEL_ID = 'notices';
const ASKED_KEY = 'askedForNotifications';

export const createPhoneNotifications = (storage: Storage): Notifications => {
  const taps = createListeners<Banner['data']>();
  // The tap that starts the app comes before anything listens.
  let waitingTap: Banner['data'] | undefined;

  const reportTap = ({data = {}}: Notification) => {
    const tap = Object.fromEntries(
      Object.entries(data).map(([key, value]) => [key, String(value)]),
    );
    waitingTap = taps.hasListeners() ? undefined : tap;
    taps.emit(tap);
  };

  const handleEvent = async ({type, detail}: Event) => {
    if (type === EventType.PRESS && detail.notification) {
      reportTap(detail.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(initial => initial && reportTap(initial.notification));
  }

  const getPermission = async (): Promise<NotificationPermission> => {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
    }
    // Android reports a refusal even before it has asked.
    const hasAsked =
      Platform.OS === 'android'
        ? (await storage.getMany([ASKED_KEY]))[0]
        : authorizationStatus === AuthorizationStatus.DENIED;
    return hasAsked ? 'denied' : 'undetermined';
  };

  return {
    getPermission,
    requestPermission: async () => {
      await notifee.requestPermission();
      await storage.setMany({[ASKED_KEY]: 'yes'});
      return getPermission();
    },
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    show: async banner => {
      if ((await getPermission()) !== 'granted') {
        return;
      }
      // Creating the channel again renames it in the current language.
      const channelId = await notifee.createChannel({
        id: CHANNEL_ID,
        name: getI18n().t('notificationChannel', {ns: 'device'}),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        ...banner,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          color: colors.accent,
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      });
    },
    onTap: listener => {
      if (waitingTap) {
        listener(waitingTap);
        waitingTap = undefined;
      }
      return taps.subscribe(listener);
    },
  };
};
