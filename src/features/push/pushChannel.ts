import {createContext, useContext} from 'react';

import type {Notice} from '../../../contract/schemas/notices';
import type {NotificationPermission} from '../../shared/device/notifications';
import type {Unsubscribe} from '../../shared/device/subscriptions';

export type PushMessage = {notice: Notice; wantsBanner: boolean};

export type PushChannel = {
  /** Called with the session's token at each sign-in. */
  register: (token: string) => Promise<void>;
  onMessage: (handler: (message: PushMessage) => void) => Unsubscribe;
  permissionState: () => Promise<NotificationPermission>;
};

export const PushChannelContext = createContext<PushChannel | null>(null);

export const usePushChannel = () => {
  const channel = useContext(PushChannelContext);
  if (!channel) {
    throw new Error('usePushChannel needs a StoreProvider above it');
  }
  return channel;
};
