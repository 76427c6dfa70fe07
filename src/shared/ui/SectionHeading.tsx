import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {space} from '../theme/metrics';
import {Text} from './Text';

type SectionHeadingProps = {
  title: string;
  style?: StyleProp<ViewStyle>;
};

export const SectionHeading = ({title, style}: SectionHeadingProps) => (
  <View style={[styles.row, style]}>
    <Text role="heading" aria-level={2} tone="secondary" style={styles.title}>
      {title}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, paddingHorizontal: space.gutter, paddingVertical: space.xs},
});
