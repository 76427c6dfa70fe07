import {type ComponentType, useCallback, useEffect, useRef, useState} from 'react';
import {Keyboard, type KeyboardEvent, Platform, View, type ViewProps} from 'react-native';

type AboveKeyboardProps = Pick<ViewProps, 'style' | 'children'>;

const PaddedView = ({style, children}: AboveKeyboardProps) => {
  const view = useRef<View>(null);
  const keyboardTop = useRef(Keyboard.metrics()?.screenY);
  const [overlap, setOverlap] = useState(0);

  const measure = useCallback(() => {
    const top = keyboardTop.current;
    // iOS reports a top of 0 for a hidden keyboard when Prefer Cross-Fade Transitions is on.
    if (top) {
      view.current?.measure((_x, _y, _width, height = 0, _pageX, pageY = 0) =>
        setOverlap(Math.max(pageY + height - top, 0)),
      );
    } else {
      setOverlap(0);
    }
  }, []);

  useEffect(() => {
    const follow = (isShown: boolean) => (event: KeyboardEvent) => {
      const top = isShown ? event.endCoordinates.screenY : undefined;
      if (top !== keyboardTop.current) {
        keyboardTop.current = top;
        Keyboard.scheduleLayoutAnimation(event);
        measure();
      }
    };
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', follow(true)),
      Keyboard.addListener('keyboardDidShow', follow(true)),
      Keyboard.addListener('keyboardWillHide', follow(false)),
      Keyboard.addListener('keyboardDidHide', follow(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [measure]);

  return (
    <View ref={view} onLayout={measure} style={[style, {paddingBottom: overlap}]}>
      {children}
    </View>
  );
};

/**
 * Pads what a phone's keyboard covers. `KeyboardAvoidingView` is right only at the top of the
 * window, and misses a keyboard that is already open.
 */
export const AboveKeyboard: ComponentType<AboveKeyboardProps> =
  Platform.OS === 'web' ? View : PaddedView;
