import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../../shared/theme/colors';
import {space, widths} from '../../shared/theme/metrics';
import {useLayout} from '../../shared/theme/useLayout';

/** Not `ScrollScreen`, whose navigation and keyboard handling a token link would have to download. */
export const LinkFrame = ({children}: {children: ReactNode}) => {
  const {bottom, left, right} = useSafeAreaInsets();
  const {isWide} = useLayout();

  return (
    <ScrollView
      style={[styles.page, {paddingLeft: left, paddingRight: right}]}
      contentContainerStyle={[
        styles.column,
        isWide && styles.wide,
        {paddingBottom: bottom + space.xl},
      ]}>
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: {backgroundColor: colors.page},
  column: {flexGrow: 1, gap: space.md},
  wide: {width: '100%', maxWidth: widths.reading, alignSelf: 'center', paddingHorizontal: space.xl},
});
