import {StyleSheet, View, type ViewProps} from 'react-native';

import {space} from '../../theme/metrics';
import {useLayout} from '../../theme/useLayout';

/** Keeps controls that lie on the page off a phone's edges, and in line with cards when wide. */
export const Gutter = ({style, ...rest}: ViewProps) => {
  const {isWide} = useLayout();
  return <View {...rest} style={[styles.stack, !isWide && styles.inset, style]} />;
};

const styles = StyleSheet.create({
  stack: {gap: space.gutter},
  inset: {paddingHorizontal: space.gutter},
});
