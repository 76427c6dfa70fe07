import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type Animated from 'react-native-reanimated';
import type {AnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type {SortableGridDragEndParams} from 'react-native-sortables';
import GripVertical from 'lucide-react-native/icons/grip-vertical';

import type {ShownEntry} from '../../features/api/queue/drawQueue';
import type {Line} from '../../features/api/queue/selectQueue';
import {useChangeEntry} from '../../features/api/queue/useQueue';
import {colors} from '../../shared/theme/colors';
import {radii, sizes} from '../../shared/theme/metrics';
import {Icon} from '../../shared/ui/Icon';
import {useInSlices} from '../../shared/ui/lists/useInSlices';
import {EntryRow} from './EntryRow';

// A handle takes the drag at once, however fast the hand sets off.
const ANY_DISTANCE = 10_000;

export type Dragging = {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onDraggingChange: (isDragging: boolean) => void;
};

type SortableEntriesProps = Dragging & {
  line: Line;
  onPress: (entry: ShownEntry) => void;
  onMore: (entryId: string) => void;
};

// Hidden from screen readers, which reorder from the entry's menu.
const DragHandle = () => (
  <Sortable.Handle>
    <View aria-hidden testID="drag-handle" style={styles.handle}>
      <Icon icon={GripVertical} color={colors.icon} />
    </View>
  </Sortable.Handle>
);

const HANDLE = <DragHandle />;

export const SortableEntries = ({
  line,
  scrollRef,
  onDraggingChange,
  ...row
}: SortableEntriesProps) => {
  const changeEntry = useChangeEntry();
  const [resets, setResets] = useState(0);
  const placed = useMemo(() => line.waiting.filter(entry => !entry.joiningKey), [line.waiting]);
  const drawn = useInSlices(placed);

  const handleDrop = async ({data, fromIndex, toIndex}: SortableGridDragEndParams<ShownEntry>) => {
    onDraggingChange(false);
    const moved = data[toIndex];
    const follower = data[toIndex + 1] ?? placed[data.length];
    if (
      moved &&
      fromIndex !== toIndex &&
      !(await changeEntry(moved, {beforeId: follower?.id ?? null}))
    ) {
      // The grid keeps the dropped order by itself, even one that the server did not take.
      setResets(count => count + 1);
    }
  };

  return (
    <>
      <Sortable.Grid
        key={resets}
        data={drawn}
        keyExtractor={entry => entry.id}
        renderItem={({item, index}) => (
          <View style={styles.row}>
            <EntryRow
              {...row}
              entry={item}
              peopleAhead={index}
              calledAt={line.current?.calledAt}
              handle={placed.length > 1 && HANDLE}
            />
          </View>
        )}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={ANY_DISTANCE}
        activeItemScale={1.02}
        inactiveItemOpacity={0.7}
        itemEntering={null}
        itemExiting={null}
        overDrag="vertical"
        scrollableRef={scrollRef}
        onDragStart={() => onDraggingChange(true)}
        onDragEnd={handleDrop}
      />
      {line.waiting
        .filter(entry => entry.joiningKey)
        .map(entry => (
          <EntryRow key={entry.id} {...row} entry={entry} />
        ))}
    </>
  );
};

const styles = StyleSheet.create({
  row: {borderRadius: radii.card, backgroundColor: colors.surface},
  handle: {
    width: sizes.target,
    height: sizes.option,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
