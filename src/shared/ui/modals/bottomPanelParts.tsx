import {StyleSheet, View} from 'react-native';

import {colors} from '../../theme/colors';
import {radii} from '../../theme/metrics';

export const MAX_HEIGHT_RATIO = 0.9;

export const PanelHandle = () => (
  <View style={panelStyles.handleArea}>
    <View style={panelStyles.handle} />
  </View>
);

export const panelStyles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    backgroundColor: colors.surface,
  },
  handleArea: {alignItems: 'center', paddingVertical: 10},
  handle: {width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.track},
});
