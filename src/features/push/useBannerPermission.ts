import {useEffect, useState} from 'react';

import type {NotificationPermission} from '../../shared/device/notifications';
import {useDevice} from '../../shared/device/useDevice';
import {usePushChannel} from './pushChannel';

export const useBannerPermission = () => {
  const channel = usePushChannel();
  const {notifications, isForeground} = useDevice();
  const [permission, setPermission] = useState<NotificationPermission>();

  // It is changed in the system's settings, so it is read again on each return to the app.
  useEffect(() => {
    const read = () => channel.permissionState().then(setPermission);
    void read();
    return isForeground.subscribe(read);
  }, [channel, isForeground]);

  /** False where the app can neither ask again nor open the settings. */
  const request = async () => {
    const answer = await notifications.requestPermission();
    setPermission(answer);
    if (answer === 'denied' && permission === 'denied') {
      await notifications.openSettings?.();
    }
    return answer === 'granted' || !!notifications.openSettings;
  };

  return {isMissing: !!permission && permission !== 'granted', request};
};
