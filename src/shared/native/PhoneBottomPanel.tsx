import {useRef, useState} from 'react';
import BottomSheet, {BottomSheetView} from '@gorhom/bottom-sheet';
import {Dimensions, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Easing} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {BottomPanelProps} from '../device/controls';
import {durationsMs} from '../theme/motion';
import {MAX_HEIGHT_RATIO, PanelHandle, panelStyles} from '../ui/modals/bottomPanelParts';

const OPEN_ANIMATION = {duration: durationsMs.standard, easing: Easing.out(Easing.cubic)};

export const PhoneBottomPanel = ({onSwipeDown, children}: BottomPanelProps) => {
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
        handleComponent={PanelHandle}
        backgroundComponent={null}
        onClose={handleClose}
        style={panelStyles.panel}>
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
});
