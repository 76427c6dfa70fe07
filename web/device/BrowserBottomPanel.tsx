import {type PointerEvent, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {BottomPanelProps} from '../../src/shared/device/controls';
import {easingStyle, keyframesStyle} from '../../src/shared/theme/motion';
import {
  MAX_HEIGHT_RATIO,
  PanelHandle,
  panelStyles,
} from '../../src/shared/ui/modals/bottomPanelParts';
import './controls.css';

const DISMISS_DISTANCE = 80;

/** The browser plays its slide, so a busy page cannot make it stutter. */
export const BrowserBottomPanel = ({onSwipeDown, children}: BottomPanelProps) => {
  const {bottom} = useSafeAreaInsets();
  const startY = useRef<number>(undefined);
  const [distance, setDistance] = useState(0);

  const handleGrab = ({currentTarget, pointerId, clientY}: PointerEvent) => {
    currentTarget.setPointerCapture(pointerId);
    startY.current = clientY;
  };

  const measure = ({clientY}: PointerEvent) => Math.max(clientY - (startY.current ?? clientY), 0);

  const handleRelease = () => {
    startY.current = undefined;
    setDistance(0);
  };

  return (
    <View style={styles.container}>
      <View
        style={[
          panelStyles.panel,
          styles.panel,
          {paddingBottom: bottom},
          distance > 0 ? {transform: [{translateY: distance}]} : styles.easing,
        ]}>
        <div
          className="panel-handle"
          onPointerDown={handleGrab}
          onPointerMove={event => setDistance(measure(event))}
          onPointerUp={event => measure(event) >= DISMISS_DISTANCE && onSwipeDown()}
          onLostPointerCapture={handleRelease}>
          <PanelHandle />
        </div>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  panel: {
    maxHeight: `${MAX_HEIGHT_RATIO * 100}%`,
    ...keyframesStyle({from: {transform: 'translateY(100%)'}, to: {transform: 'translateY(0)'}}),
  },
  easing: easingStyle(['transform']),
});
