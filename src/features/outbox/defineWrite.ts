import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import type {FileContent} from '../../shared/device/files';
import {selectWrites} from './outboxSlice';
import {needsAttention} from './write';
import type {NewWrite, QueuedWrite, WritePlan} from './write';

/**
 * Declares a kind of write. Call the result to make one for `useSend` or `enqueue`. Its selectors
 * keep their identity while no write of this kind changes.
 */
export const defineWrite = <Input, Reply = unknown>(
  kind: string,
  plan: (input: Input) => WritePlan,
) => {
  const selectWhere = (isWanted: (write: QueuedWrite) => boolean) =>
    createSelector(
      [selectWrites],
      writes =>
        writes.filter(write => write.kind === kind && isWanted(write)) as QueuedWrite<
          Input,
          Reply
        >[],
      {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
    );

  const make = (input: Input, file?: FileContent): NewWrite<Input, Reply> => ({
    ...plan(input),
    kind,
    input,
    file,
  });

  return Object.assign(make, {
    selectAll: selectWhere(() => true),
    /** Waiting, or sent and not yet in the cache. The cache may hold it already: match by ID. */
    selectPending: selectWhere(write => !needsAttention(write)),
    selectNeedingAttention: selectWhere(needsAttention),
  });
};
