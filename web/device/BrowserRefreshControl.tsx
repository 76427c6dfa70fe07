import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useRef, useState} from 'react';
import type {TouchEvent} from 'react';
import {StyleSheet, View} from 'react-native';

import type {RefreshControlProps} from '../../src/shared/device/controls';
import {colors, shadows} from '../../src/shared/theme/colors';
import {radii, sizes, space} from '../../src/shared/theme/metrics';
import {Icon} from '../../src/shared/ui/Icon';
import {useHeaderRefresh} from '../../src/shared/ui/screen/HeaderRefresh';
import {Spinner} from '../../src/shared/ui/Spinner';
import './controls.css';

const PULL_SLACK = 12;
const FULL_PULL = 110;
const TOUCH = matchMedia('(pointer: coarse)');

/** A finger pulls the list down. A mouse or a keyboard gets a button in the screen's header. */
export const BrowserRefreshControl = ({
  refreshing,
  onRefresh,
  enabled = true,
  children,
  style,
}: RefreshControlProps) => {
  const startY = useRef<number>(undefined);
  const [pull, setPull] = useState(0);
  const {flex, flexGrow = flex ?? 1} = StyleSheet.flatten(style) ?? {};
  useHeaderRefresh(onRefresh, !TOUCH.matches);

  const handleTouchStart = ({currentTarget, touches}: TouchEvent) => {
    const isUnscrolled = currentTarget.firstElementChild?.scrollTop === 0;
    startY.current = isUnscrolled ? touches[0]?.clientY : undefined;
  };

  const handleTouchMove = ({touches}: TouchEvent) => {
    if (startY.current !== undefined && touches[0]) {
      const distance = enabled ? touches[0].clientY - startY.current - PULL_SLACK : 0;
      setPull(Math.min(Math.max(distance / FULL_PULL, 0), 1));
    }
  };

  const handleTouchEnd = () => {
    if (pull === 1 && enabled && !refreshing) {
      onRefresh();
    }
    setPull(0);
  };

  const pulled = {
    opacity: pull,
    transform: [{translateY: pull * space.xl}, {rotate: `${pull * 180}deg`}],
  };

  return (
    <div
      className="refreshable"
      style={{flex: `${flexGrow} 1 ${flex ? '0%' : 'auto'}`}}
      onTouchStart={handleTouchStart}
      onTouchMove={handleTouchMove}
      onTouchEnd={handleTouchEnd}
      onTouchCancel={() => setPull(0)}>
      {children}
      {(refreshing || pull > 0) && (
        <View style={[styles.indicator, !refreshing && pulled]}>
          {refreshing ? (
            <Spinner />
          ) : (
            <Icon icon={RefreshCw} color={pull === 1 ? colors.accent : colors.icon} />
          )}
        </View>
      )}
    </div>
  );
};

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: space.gutter,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
    ...shadows.raised,
  },
});
