import {type ReactNode, useRef, useState} from 'react';
import BottomSheet, {BottomSheetView} from '@gorhom/bottom-sheet';
import {Dimensions, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Easing} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../../theme/colors';
import {radii} from '../../theme/metrics';
import {durationsMs} from '../../theme/motion';

const MAX_HEIGHT_RATIO = 0.9;
const OPEN_ANIMATION = {duration: durationsMs.standard, easing: Easing.out(Easing.cubic)};

const Handle = () => (
  <View style={styles.handleArea}>
    <View style={styles.handle} />
  </View>
);

type BottomPanelProps = {
  /** Resolves to false if the sheet must stay open. */
  onSwipeDown: () => Promise<boolean>;
  children: ReactNode;
};

/** Only the handle drags, so that fields and lists inside behave as they do anywhere else. */
export const BottomPanel = ({onSwipeDown, children}: BottomPanelProps) => {
  const sheet = useRef<BottomSheet>(null);
  const [availableHeight, setAvailableHeight] = useState(Dimensions.get('window').height);
  const {bottom} = useSafeAreaInsets();

  const handleClose = async () => {
    if (!(await onSwipeDown())) {
      sheet.current?.expand();
    }
  };

  return (
    <GestureHandlerRootView
      onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
      style={styles.container}>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        animationConfigs={OPEN_ANIMATION}
        handleComponent={Handle}
        backgroundComponent={null}
        onClose={handleClose}
        style={styles.sheet}>
        <BottomSheetView>
          <View style={{maxHeight: availableHeight * MAX_HEIGHT_RATIO, paddingBottom: bottom}}>
            {children}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1, pointerEvents: 'box-none'},
  sheet: {
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    backgroundColor: colors.surface,
  },
  handleArea: {alignItems: 'center', paddingVertical: 10},
  handle: {width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.track},
});
