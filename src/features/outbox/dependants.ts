import type {QueuedWrite} from './write';

/** The unsent writes that cannot land without this one. */
export const listDependants = (writes: readonly QueuedWrite[], write: QueuedWrite) => {
  const missingIds = new Set(write.creates);
  return writes
    .filter(({order}) => order > write.order)
    .filter(({status, needs, creates}) => {
      const isDependant = status !== 'sent' && needs?.some(id => missingIds.has(id));
      creates?.forEach(id => (isDependant ? missingIds.add(id) : missingIds.delete(id)));
      return isDependant;
    });
};
