import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';

import {useSessionControl} from '../../features/session/useSession';
import {colors} from '../../shared/theme/colors';
import {TypingContext} from '../../shared/ui/fields/typingContext';
import {ModalProvider} from '../../shared/ui/modals/ModalProvider';
import {DroppedWriteToasts} from '../outbox/DroppedWriteToasts';
import {StatusStrip} from '../outbox/StatusStrip';
import {useStatusStrips} from '../outbox/useStatusStrips';
import {ToastHost} from '../toasts/ToastHost';
import {IdleWarning} from './IdleWarning';

const TOASTS = <ToastHost />;

/** Reports user input to the idle timer, and shows the outbox's status above every screen. */
export const SessionFrame = ({children}: {children: ReactNode}) => {
  const {noteActivity} = useSessionControl();
  const strips = useStatusStrips();
  const hasStrips = strips.length > 0;
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(
    () => (hasStrips ? {...insets, top: 0} : insets),
    [hasStrips, insets],
  );

  // A phone fires only the first of these.
  const inputHandlers = {
    onTouchStart: noteActivity,
    onPointerDown: noteActivity,
    onClickCapture: noteActivity,
    onKeyDownCapture: noteActivity,
    onWheel: noteActivity,
  };

  return (
    <View style={styles.frame} {...inputHandlers}>
      <TypingContext value={noteActivity}>
        <ModalProvider toasts={TOASTS}>
          <View aria-live="polite" style={hasStrips && {paddingTop: insets.top}}>
            {strips.map(strip => (
              <StatusStrip key={strip.name} {...strip} />
            ))}
          </View>
          <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
        </ModalProvider>
      </TypingContext>
      <IdleWarning />
      <DroppedWriteToasts />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, backgroundColor: colors.surface},
});
