import type {PushChannel, PushMessage} from '../../src/features/push/pushChannel';
import type {NotificationPermission} from '../../src/shared/device/notifications';
import {createListeners} from '../../src/shared/device/subscriptions';

/** Hand it to `App` as `pushChannel`; `emit` then delivers a message with no server behind it. */
export const createScriptedPushChannel = (permission: NotificationPermission = 'granted') => {
  const messages = createListeners<PushMessage>();
  const registeredTokens: string[] = [];
  const channel: PushChannel = {
    register: async token => {
      registeredTokens.push(token);
    },
    onMessage: messages.subscribe,
    permissionState: async () => permission,
  };
  return {...channel, registeredTokens, emit: messages.emit};
};
