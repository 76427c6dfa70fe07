import {createContext, type ReactNode, type RefObject, useCallback} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {sizes} from '../../theme/metrics';

export type Measurable = Pick<View, 'measureLayout'>;

/** Scrolls a control to the top of the nearest scroll view, with room above for its label. */
export const RevealContext = createContext<(control: Measurable) => void>(() => {});

type ScrollContentProps = {
  ref: RefObject<View | null>;
  scrollTo: (y: number) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The only child of a scroll view. It lets the controls inside bring themselves into view. */
export const ScrollContent = ({ref: content, scrollTo, style, children}: ScrollContentProps) => {
  const reveal = useCallback(
    (control: Measurable) => {
      if (content.current) {
        control.measureLayout(content.current, (_x, y) => scrollTo(Math.max(y - sizes.control, 0)));
      }
    },
    [content, scrollTo],
  );

  return (
    <View ref={content} collapsable={false} style={style}>
      <RevealContext value={reveal}>{children}</RevealContext>
    </View>
  );
};
