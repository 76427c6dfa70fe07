import {StyleSheet, View} from 'react-native';

import {colors} from '../../shared/theme/colors';
import {space} from '../../shared/theme/metrics';
import {Text} from '../../shared/ui/Text';

/** The left column of a row in a timeline. */
export const TimeMarker = ({text}: {text: string}) => (
  <View style={styles.marker}>
    <Text variant="label" tone="secondary" isCentred>
      {text}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  marker: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minWidth: 84,
    paddingRight: space.sm,
    borderRightWidth: 1,
    borderColor: colors.track,
  },
});
