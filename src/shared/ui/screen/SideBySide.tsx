import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {space} from '../../theme/metrics';
import {useLayout} from '../../theme/useLayout';

type SideBySideProps = {first: ReactNode; second: ReactNode};

/** Two columns of cards that scroll together. They stack on a narrow screen. */
export const SideBySide = ({first, second}: SideBySideProps) => {
  const {hasTwoPanes} = useLayout();
  const columnStyle = [styles.column, hasTwoPanes && styles.half];

  return (
    <View style={hasTwoPanes ? styles.row : styles.column}>
      <View style={columnStyle}>{first}</View>
      {!!second && <View style={columnStyle}>{second}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  column: {gap: space.md},
  row: {flexDirection: 'row', gap: space.xl},
  half: {flex: 1},
});
