import {memo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../shared/theme/colors';
import {sizes, space, widths} from '../shared/theme/metrics';
import {LogoMark} from '../widgets/logo/LogoMark';
import type {TabEntry} from './screenEntry';
import {TabButton} from './TabButton';

type TabBarProps = {
  tabs: TabEntry[];
  activeIndex: number;
  isRail?: boolean;
  onSelect: (name: string) => void;
};

/** The member's tabs: a bar along the bottom, or a rail down the side. */
export const TabBar = memo(({tabs, activeIndex, isRail = false, onSelect}: TabBarProps) => {
  const {top, bottom, left} = useSafeAreaInsets();
  const items = tabs.map((entry, index) => (
    <TabButton
      key={entry.name}
      entry={entry}
      isActive={index === activeIndex}
      isInRail={isRail}
      onPress={() => onSelect(entry.name)}
    />
  ));

  if (!isRail) {
    return (
      <View role="tablist" style={[styles.bar, {paddingBottom: bottom}]}>
        {items}
      </View>
    );
  }
  return (
    <View style={[styles.rail, {paddingTop: top, paddingBottom: bottom, paddingLeft: left}]}>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.railContent}>
        <LogoMark size={44} style={styles.mark} />
        <View role="tablist">{items}</View>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.tabBar,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.surface,
  },
  rail: {borderRightWidth: 1, borderColor: colors.field, backgroundColor: colors.surface},
  mark: {alignSelf: 'center'},
  railContent: {
    width: widths.rail,
    gap: space.lg,
    paddingHorizontal: space.sm,
    paddingVertical: space.lg,
  },
});
