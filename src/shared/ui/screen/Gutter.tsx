import {StyleSheet, View, type ViewProps} from 'react-native';

import {space} from '../../theme/metrics';
import {useLayout} from '../../theme/useLayout';

/** Side padding on a phone, for controls that are not in a card. */
export const Gutter = ({style, ...rest}: ViewProps) => {
  const {isWide} = useLayout();
  return <View {...rest} style={[styles.stack, !isWide && styles.inset, style]} />;
};

const styles = StyleSheet.create({
  stack: {gap: space.gutter},
  inset: {paddingHorizontal: space.gutter},
});
