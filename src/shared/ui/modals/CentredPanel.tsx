import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../../theme/colors';
import {radii, space} from '../../theme/metrics';

type CentredPanelProps = {maxWidth: number; children: ReactNode};

export const CentredPanel = ({maxWidth, children}: CentredPanelProps) => (
  <View style={styles.container}>
    <View style={[styles.panel, {maxWidth}]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.xxl,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
