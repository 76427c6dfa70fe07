import {memo, type ReactNode, useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, shadows} from '../../theme/colors';
import {radii} from '../../theme/metrics';
import {easingStyle} from '../../theme/motion';
import {offscreenStyle} from '../../theme/offscreenStyle';
import {AnimatedView} from '../AnimatedView';
import {DragContext} from './DragHandle';
import {type DragOptions, useRowDrag} from './useRowDrag';

type ReorderListProps<Item> = DragOptions & {
  items: Item[];
  /** Keep its identity, or every row re-renders with each frame of a drag. */
  renderRow: (item: Item, index: number) => ReactNode;
  /** A row's minimum height. */
  rowHeight: number;
  /** How far down the list rows are rendered. Padding replaces the rest. */
  renderDepth: number;
};

type SlotProps<Item> = Pick<ReorderListProps<Item>, 'renderRow' | 'rowHeight'> & {
  item: Item;
  index: number;
  shift?: number;
  motion?: 'dragged' | 'displaced';
  onMeasure: (id: string, height: number) => void;
};

const UnmemoisedSlot = <Item extends {id: string}>({
  item,
  index,
  shift,
  motion,
  renderRow,
  rowHeight,
  onMeasure,
}: SlotProps<Item>) => {
  return (
    <AnimatedView
      onLayout={({nativeEvent}) => onMeasure(item.id, nativeEvent.layout.height)}
      style={[
        offscreenStyle(rowHeight),
        shift !== undefined && {transform: [{translateY: shift}]},
        motion === 'displaced' && styles.easing,
        motion === 'dragged' && styles.dragged,
      ]}>
      {renderRow(item, index)}
    </AnimatedView>
  );
};

const Slot = memo(UnmemoisedSlot) as typeof UnmemoisedSlot;

/** Rows that are dragged into order by a `DragHandle`. Several lists may share one scroll view. */
export const ReorderList = <Item extends {id: string}>({
  items,
  renderRow,
  rowHeight,
  renderDepth,
  ...options
}: ReorderListProps<Item>) => {
  const heights = useRef(new Map<string, number>());
  const handleMeasure = useCallback(
    (id: string, height: number) => heights.current.set(id, height),
    [],
  );
  const ids = items.map(({id}) => id);
  const {listener, draggedId, shiftOf} = useRowDrag(
    ids,
    id => heights.current.get(id) || rowHeight,
    options,
  );
  const drawn = items.slice(
    0,
    Math.max(Math.ceil(renderDepth / rowHeight), ids.indexOf(draggedId ?? '') + 1),
  );

  return (
    <DragContext value={listener}>
      <View style={{paddingBottom: (items.length - drawn.length) * rowHeight}}>
        {drawn.map((item, index) => (
          <Slot
            key={item.id}
            item={item}
            index={index}
            shift={shiftOf(index)}
            motion={draggedId ? (item.id === draggedId ? 'dragged' : 'displaced') : undefined}
            renderRow={renderRow}
            rowHeight={rowHeight}
            onMeasure={handleMeasure}
          />
        ))}
      </View>
    </DragContext>
  );
};

const styles = StyleSheet.create({
  easing: easingStyle(['transform']),
  dragged: {
    zIndex: 1,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
});
