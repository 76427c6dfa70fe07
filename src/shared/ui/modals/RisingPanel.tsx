import {type ReactNode, useRef, useState} from 'react';
import BottomSheet, {BottomSheetView} from '@gorhom/bottom-sheet';
import {Dimensions, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Easing} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../../theme/colors';
import {radii} from '../../theme/metrics';
import {durationsMs} from '../../theme/motion';

const TALLEST_SHARE = 0.9;
const RISE = {duration: durationsMs.standard, easing: Easing.out(Easing.cubic)};

const Handle = () => (
  <View style={styles.handleArea}>
    <View style={styles.handle} />
  </View>
);

type RisingPanelProps = {
  /** Resolves to false if the sheet has to stay after all. */
  onDraggedAway: () => Promise<boolean>;
  children: ReactNode;
};

/** Only the handle drags, so that fields and lists inside behave as they do anywhere else. */
export const RisingPanel = ({onDraggedAway, children}: RisingPanelProps) => {
  const sheet = useRef<BottomSheet>(null);
  const [room, setRoom] = useState(Dimensions.get('window').height);
  const {bottom} = useSafeAreaInsets();

  const handleClose = async () => {
    if (!(await onDraggedAway())) {
      sheet.current?.expand();
    }
  };

  return (
    <GestureHandlerRootView
      onLayout={event => setRoom(event.nativeEvent.layout.height)}
      style={styles.stage}>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        animationConfigs={RISE}
        handleComponent={Handle}
        backgroundComponent={null}
        onClose={handleClose}
        style={styles.sheet}>
        <BottomSheetView>
          <View style={{maxHeight: room * TALLEST_SHARE, paddingBottom: bottom}}>{children}</View>
        </BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  stage: {flex: 1, pointerEvents: 'box-none'},
  sheet: {
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    backgroundColor: colors.surface,
  },
  handleArea: {alignItems: 'center', paddingVertical: 10},
  handle: {width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.track},
});
