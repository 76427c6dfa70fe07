import type {ReactNode} from 'react';

import type {Device} from './device';
import {DeviceContext} from './deviceContext';

type DeviceProviderProps = {device: Device; children: ReactNode};

export const DeviceProvider = ({device, children}: DeviceProviderProps) => (
  <DeviceContext value={device}>{children}</DeviceContext>
);
