import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {createContext, memo, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {sizes} from '../../theme/metrics';
import {Icon} from '../Icon';

/** Positions are the finger's, from the top of the window. */
export type DragListener = {
  grab: (rowId: string, y: number) => void;
  move: (y: number) => void;
  release: (isCancelled: boolean) => void;
};

export const DragContext = createContext<{current?: DragListener | null}>({});

/** Goes in a row of a `ReorderList`. Hidden from screen readers, which need another way to reorder. */
export const DragHandle = memo(({rowId}: {rowId: string}) => {
  const listener = useContext(DragContext);
  const pan = usePanGesture({
    // It takes the touch at once, before the scroll view around it can.
    minDistance: 0,
    disableReanimated: true,
    testID: rowId,
    onBegin: ({absoluteY}) => listener.current?.move(absoluteY),
    onActivate: ({absoluteY}) => listener.current?.grab(rowId, absoluteY),
    onUpdate: ({absoluteY}) => listener.current?.move(absoluteY),
    onDeactivate: ({canceled}) => listener.current?.release(canceled),
  });

  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
        <Icon icon={GripVertical} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  handle: {
    width: sizes.target,
    height: sizes.deskRow,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
