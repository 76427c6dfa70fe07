import {View} from 'react-native';

import type {DropZoneProps} from '../device/controls';

export const PhoneDropZone = ({children, style}: DropZoneProps) => (
  <View style={style}>{children}</View>
);
