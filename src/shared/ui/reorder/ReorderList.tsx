import {memo, type ReactNode, useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {colors, shadows} from '../../theme/colors';
import {radii} from '../../theme/metrics';
import {useEasing} from '../../theme/motion';
import {DragContext} from './DragHandle';
import {type DragOptions, useRowDrag} from './useRowDrag';

type ReorderListProps<Item> = DragOptions & {
  items: Item[];
  /** Keep its identity, or every row re-renders with each frame of a drag. */
  renderRow: (item: Item, index: number) => ReactNode;
  /** The least that a row measures. */
  rowHeight: number;
  /** How far down the list rows are drawn. Empty space stands in for the rest. */
  reach: number;
};

type SlotProps<Item> = Pick<ReorderListProps<Item>, 'renderRow'> & {
  item: Item;
  index: number;
  shift?: number;
  motion?: 'held' | 'givingWay';
  onMeasure: (id: string, height: number) => void;
};

const UnmemoisedSlot = <Item extends {id: string}>({
  item,
  index,
  shift,
  motion,
  renderRow,
  onMeasure,
}: SlotProps<Item>) => {
  const easing = useEasing(['transform']);
  return (
    <Animated.View
      onLayout={({nativeEvent}) => onMeasure(item.id, nativeEvent.layout.height)}
      style={[
        shift !== undefined && {transform: [{translateY: shift}]},
        motion === 'givingWay' && easing,
        motion === 'held' && styles.held,
      ]}>
      {renderRow(item, index)}
    </Animated.View>
  );
};

const Slot = memo(UnmemoisedSlot) as typeof UnmemoisedSlot;

/** Rows that are dragged into order by a `DragHandle`. Several lists may share one scroll view. */
export const ReorderList = <Item extends {id: string}>({
  items,
  renderRow,
  rowHeight,
  reach,
  ...options
}: ReorderListProps<Item>) => {
  const heights = useRef(new Map<string, number>());
  const handleMeasure = useCallback(
    (id: string, height: number) => heights.current.set(id, height),
    [],
  );
  const ids = items.map(({id}) => id);
  const {listener, heldId, shiftOf} = useRowDrag(
    ids,
    id => heights.current.get(id) || rowHeight,
    options,
  );
  const drawn = items.slice(
    0,
    Math.max(Math.ceil(reach / rowHeight), ids.indexOf(heldId ?? '') + 1),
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
            motion={heldId ? (item.id === heldId ? 'held' : 'givingWay') : undefined}
            renderRow={renderRow}
            onMeasure={handleMeasure}
          />
        ))}
      </View>
    </DragContext>
  );
};

const styles = StyleSheet.create({
  held: {zIndex: 1, borderRadius: radii.card, backgroundColor: colors.surface, ...shadows.raised},
});
