import {StyleSheet, View} from 'react-native';

import {useHasFees} from '../../features/api/bills/useBills';
import {space} from '../../shared/theme/metrics';
import {MoneyLinks} from './MoneyLinks';

/** For a doctor with no desk, who has no Waitlist either. */
export const QueueMoneyLinks = () =>
  useHasFees() && (
    <View style={styles.row}>
      <MoneyLinks isLabelled />
    </View>
  );

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm},
});
