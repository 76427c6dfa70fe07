import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {space} from '../../theme/metrics';
import {useLayout} from '../../theme/useLayout';

type SideBySideProps = {first: ReactNode; second: ReactNode};

/** Two runs of cards that scroll as one: abreast where there is room, else one after the other. */
export const SideBySide = ({first, second}: SideBySideProps) => {
  const {hasTwoPanes} = useLayout();
  const runStyle = [styles.run, hasTwoPanes && styles.half];

  return (
    <View style={hasTwoPanes ? styles.abreast : styles.run}>
      <View style={runStyle}>{first}</View>
      {!!second && <View style={runStyle}>{second}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  run: {gap: space.md},
  abreast: {flexDirection: 'row', gap: space.xl},
  half: {flex: 1},
});
