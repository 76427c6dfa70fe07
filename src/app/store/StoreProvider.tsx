import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {Provider} from 'react-redux';

import {useDevice} from '../../shared/device/useDevice';
import {createStreamPushChannel} from '../../features/push/createStreamPushChannel';
import {PushChannelContext, type PushChannel} from '../../features/push/pushChannel';
import {loadFirstScreen} from '../loadFirstScreen';
import {createAppStore} from './createAppStore';

type StoreProviderProps = {pushChannel?: PushChannel; children: ReactNode};

export const StoreProvider = ({pushChannel, children}: StoreProviderProps) => {
  const device = useDevice();
  const [{store, services, start, stop}] = useState(() => createAppStore(device, loadFirstScreen));
  const channel = useMemo(
    () => pushChannel ?? createStreamPushChannel(services),
    [pushChannel, services],
  );

  useEffect(
    () =>
      store.listen({
        predicate: (_action, {session}, before) => !!session.member && !before.session.member,
        effect: () => channel.register(services.session.getToken() ?? ''),
      }),
    [store, services, channel],
  );

  useEffect(() => {
    void start();
    return stop;
  }, [start, stop]);

  return (
    <Provider store={store}>
      <PushChannelContext value={channel}>{children}</PushChannelContext>
    </Provider>
  );
};
