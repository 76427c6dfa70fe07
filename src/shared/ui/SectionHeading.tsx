import {StyleSheet, View} from 'react-native';

import {space} from '../theme/metrics';
import {Text} from './Text';

export const SectionHeading = ({title}: {title: string}) => (
  <View style={styles.row}>
    <Text role="heading" aria-level={2} tone="secondary" style={styles.title}>
      {title}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, paddingHorizontal: space.gutter, paddingVertical: space.xs},
});
