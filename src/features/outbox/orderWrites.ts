import {listDependants} from './dependants';
import type {QueuedWrite} from './write';

export type UnorderedWrite = Omit<QueuedWrite, 'order'>;
export type OrderedWrite = {write: QueuedWrite; replaced: QueuedWrite[]};

/** A new write goes last, unless other writes wait for one that it replaces. */
export const orderWrites = (queued: QueuedWrite[], added: UnorderedWrite[]): OrderedWrite[] => {
  const end = Math.max(Date.now(), (queued.at(-1)?.order ?? 0) + 1);
  return added.map((write, index) => {
    const replaced = queued.filter(
      ({slot, status}) => slot !== undefined && slot === write.slot && status !== 'sent',
    );
    const awaited = replaced.find(older => listDependants(queued, older).length > 0);
    return {write: {...write, order: awaited?.order ?? end + index}, replaced};
  });
};
