import {StyleSheet, View} from 'react-native';

import {radii, sizes, space} from '../../theme/metrics';
import {Card} from '../Card';
import {SkeletonBlock} from '../SkeletonBlock';
import {Spinner} from '../Spinner';
import {useIsSlow} from '../useIsSlow';

/** A placeholder for list rows. It adds a spinner after a second. */
export const SkeletonRows = ({count = 4}: {count?: number}) => {
  const isSlow = useIsSlow(true);

  return (
    <View aria-busy style={styles.stack}>
      <Card variant="rows">
        {Array.from({length: count}, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={sizes.control} height={sizes.control} radius={radii.control} />
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 ? '45%' : '60%'} height={16} />
              <SkeletonBlock width="30%" height={12} />
            </View>
          </View>
        ))}
      </Card>
      {isSlow && <Spinner />}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: {gap: space.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, padding: space.gutter},
  lines: {flex: 1, gap: space.sm},
});
