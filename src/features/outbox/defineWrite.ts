import type {FileContent} from '../../shared/device/files';
import {createWritesSelector} from './outboxSlice';
import {needsAttention, type NewWrite, type QueuedWrite, type WritePlan} from './write';

/**
 * Declares a queued write. Call the result to make one for `useSend` or `enqueue`. The kind and the
 * input are stored on devices, so a later release must still understand them.
 */
export const defineWrite = <Input, Reply = unknown>(
  kind: string,
  plan: (input: Input) => WritePlan<Reply>,
) => {
  const selectWhere = (isWanted: (write: QueuedWrite) => boolean) =>
    createWritesSelector<Input, Reply>(write => write.kind === kind && isWanted(write));

  const make = (input: Input, file?: FileContent): NewWrite<Input, Reply> => ({
    ...plan(input),
    kind,
    input,
    file,
  });

  return Object.assign(make, {
    kind,
    selectAll: selectWhere(() => true),
    /** Waiting, or sent and not yet in the cache. The cache may have it already: match by ID. */
    selectPending: selectWhere(write => !needsAttention(write)),
    selectNeedingAttention: selectWhere(needsAttention),
  });
};
