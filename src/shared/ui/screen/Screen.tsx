import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../../theme/colors';
import {space, widths} from '../../theme/metrics';
import {useLayout} from '../../theme/useLayout';
import {AboveKeyboard} from './AboveKeyboard';
import {Gutter} from './Gutter';
import {HeaderRefreshProvider} from './HeaderRefresh';
import {ScreenHeader} from './ScreenHeader';
import {useScreenNavigation} from './useScreenNavigation';

export type ScreenProps = {
  /** Without a title there is no header. */
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The most that the content stretches on a wide screen. */
  width?: 'form' | 'reading' | 'full';
  /** For a screen that starts with `HomeHeader`, which runs under the status bar. */
  isUnderStatusBar?: boolean;
  children: ReactNode;
};

/** The frame of a screen whose content scrolls by itself, such as a `DataList`. */
export const Screen = ({
  title,
  subtitle,
  actions,
  footer,
  width = 'reading',
  isUnderStatusBar = false,
  children,
}: ScreenProps) => {
  const {top, left, right} = useSafeAreaInsets();
  const {goBack, bottomInset} = useScreenNavigation();
  const {isWide, hasTwoPanes} = useLayout();
  const safeArea = {
    paddingTop: isUnderStatusBar ? 0 : top,
    paddingBottom: bottomInset,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <View style={[styles.page, safeArea]}>
      <AboveKeyboard style={[styles.column, isWide && [styles.wide, {maxWidth: widths[width]}]]}>
        <HeaderRefreshProvider>
          {title !== undefined && (
            <ScreenHeader title={title} subtitle={subtitle} actions={actions} onBack={goBack} />
          )}
          <View style={styles.content}>{children}</View>
        </HeaderRefreshProvider>
        {!!footer && (
          <Gutter style={[styles.footer, hasTwoPanes && width === 'full' && styles.underLastPane]}>
            {footer}
          </Gutter>
        )}
      </AboveKeyboard>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  column: {flex: 1, width: '100%', alignSelf: 'center'},
  wide: {paddingHorizontal: space.xl},
  content: {flex: 1},
  underLastPane: {width: '50%', alignSelf: 'flex-end', paddingLeft: space.gutter},
  footer: {paddingTop: space.gutter, paddingBottom: space.md},
});
