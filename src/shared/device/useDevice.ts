import {useContext} from 'react';

import {DeviceContext} from './deviceContext';

export const useDevice = () => {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice needs a DeviceProvider above it');
  }
  return device;
};
