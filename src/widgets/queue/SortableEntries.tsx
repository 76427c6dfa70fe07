import {useCallback} from 'react';

import type {ShownEntry} from '../../features/api/queue/applyPendingToQueue';
import type {Line} from '../../features/api/queue/selectQueue';
import {useChangeEntry} from '../../features/api/queue/useQueue';
import {Divider} from '../../shared/ui/Divider';
import {DragHandle} from '../../shared/ui/reorder/DragHandle';
import {ReorderList} from '../../shared/ui/reorder/ReorderList';
import type {DragOptions} from '../../shared/ui/reorder/useRowDrag';
import {EntryRow, entryRowHeight} from './EntryRow';
import type {RowLayout} from './useRowLayout';

export type Dragging = Omit<DragOptions, 'onDrop'> & {renderDepth: number};

type SortableEntriesProps = Dragging & {
  line: Line;
  layout: RowLayout;
  onPress: (entry: ShownEntry) => void;
  onMore: (entryId: string) => void;
};

export const SortableEntries = ({
  line,
  layout,
  onPress,
  onMore,
  ...dragging
}: SortableEntriesProps) => {
  const changeEntry = useChangeEntry();
  const sortable = line.waiting.filter(entry => !entry.joiningKey);
  const calledAt = line.current?.calledAt;
  const hasHandle = sortable.length > 1;

  const renderRow = useCallback(
    (entry: ShownEntry, index: number) => (
      <>
        {index > 0 && <Divider />}
        <EntryRow
          entry={entry}
          layout={layout}
          peopleAhead={index}
          calledAt={calledAt}
          Handle={hasHandle ? DragHandle : undefined}
          onPress={onPress}
          onMore={onMore}
        />
      </>
    ),
    [layout, calledAt, hasHandle, onPress, onMore],
  );

  const handleDrop = async (id: string, beforeId: string | null) => {
    const moved = sortable.find(entry => entry.id === id);
    return moved && changeEntry(moved, {beforeId});
  };

  return (
    <>
      <ReorderList
        {...dragging}
        items={sortable}
        renderRow={renderRow}
        rowHeight={entryRowHeight(layout)}
        onDrop={handleDrop}
      />
      {line.waiting
        .filter(entry => entry.joiningKey)
        .map(entry => (
          <EntryRow
            key={entry.id}
            entry={entry}
            layout={layout}
            onPress={onPress}
            onMore={onMore}
          />
        ))}
    </>
  );
};
