import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {space} from '../theme/metrics';

export const Divider = memo(() => <View style={styles.line} />);

const styles = StyleSheet.create({
  line: {height: 1, marginHorizontal: space.lg, backgroundColor: colors.field},
});
