import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {space} from '../theme/metrics';

export const TagRow = ({children}: {children: ReactNode}) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
});
