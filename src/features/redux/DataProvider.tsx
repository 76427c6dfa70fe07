import {useEffect, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {Provider} from 'react-redux';

import {useDevice} from '../../shared/device/useDevice';
import {createStreamPushChannel} from '../push/createStreamPushChannel';
import {PushChannelContext} from '../push/pushChannel';
import type {PushChannel} from '../push/pushChannel';
import {registerOnSignIn} from '../push/registerOnSignIn';
import {createData} from './createData';

type DataProviderProps = {pushChannel?: PushChannel; children: ReactNode};

export const DataProvider = ({pushChannel, children}: DataProviderProps) => {
  const device = useDevice();
  const [{store, services, start, stop}] = useState(() => createData(device));
  const channel = useMemo(
    () => pushChannel ?? createStreamPushChannel(services),
    [pushChannel, services],
  );

  useEffect(() => registerOnSignIn(store, services, channel), [store, services, channel]);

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
