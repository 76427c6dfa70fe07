import {RefreshControl} from 'react-native';

import type {RefreshControlProps} from '../device/controls';
import {colors} from '../theme/colors';

export const PhoneRefreshControl = (props: RefreshControlProps) => (
  <RefreshControl {...props} tintColor={colors.accent} colors={[colors.accent]} />
);
